import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  type Instant,
  type Purchase,
  type Role,
  SIGN_IN_CODE_LENGTH,
  SOCKET_PROTOCOL,
  type User,
  type VerificationStatus,
} from '@homebell/domain';
import { add, type Duration } from 'date-fns';
import { WebSocket } from 'ws';
import { ApiCaller } from '../../simulator/api-caller.ts';

export interface Person extends User {
  token: string;
  api: ApiCaller;
}

/** A server with the `/dev` routes and the prepaid balance, on which scenes are set. */
export class Stage {
  private readonly api: ApiCaller;
  private phonesUsed = 0;

  constructor(private readonly url: string) {
    this.api = new ApiCaller(url, '');
  }

  async addPerson(
    role: Role,
    name: string,
    verificationStatus?: VerificationStatus,
  ): Promise<Person> {
    const details = { role, name, verificationStatus, phone: this.newPhone() };
    const { token, user } = await this.api.post<{ token: string; user: User }>(
      '/dev/users',
      details,
    );
    return { ...user, token, api: new ApiCaller(this.url, token) };
  }

  /** A new number, and the code that it has just been sent. */
  async askForCode() {
    const phone = this.newPhone();
    await this.api.post('/auth/otp', { phone });
    const [sms] = await this.api.list<{ text: string }>('/dev/sms', { phone });
    return { phone, code: sms?.text.slice(0, SIGN_IN_CODE_LENGTH) };
  }

  async addNewcomer(): Promise<{ token: string }> {
    return this.api.post('/auth/verify', await this.askForCode());
  }

  /** Gives the message's id. */
  async writeToSupport({ token }: Person, text: string): Promise<string> {
    const id = randomUUID();
    const socket = new WebSocket(`${this.url}/account`, [SOCKET_PROTOCOL, token]);
    await once(socket, 'open');
    socket.on('message', (frame: Buffer) => frame.includes(id) && socket.close());
    socket.send(JSON.stringify({ event: 'chat.send', data: { id, text } }));
    await once(socket, 'close');
    return id;
  }

  /** The name of a file that the console loads. */
  async findAsset(): Promise<string | undefined> {
    const page = await fetch(`${this.url}/console`);
    return /\/assets\/([^"]+)/.exec(await page.text())?.[1];
  }

  get now(): Date {
    return this.api.now;
  }

  async moveClockTo(now: Date | Instant): Promise<void> {
    await this.api.post('/dev/clock', { now });
    this.api.now = new Date(now);
  }

  moveClockBy(duration: Duration): Promise<void> {
    return this.moveClockTo(add(this.now, duration));
  }

  runDueWork(): Promise<void> {
    return this.moveClockTo(this.now);
  }

  private newPhone(): string {
    this.phonesUsed += 1;
    return `+447700900${String(this.phonesUsed).padStart(3, '0')}`;
  }
}

/** Draws on the parent's balance, and gives what the phone then confirms. */
export async function purchase({ api }: Person, { orderId }: { orderId: string | null }) {
  const { providerRef } = await api.post<Purchase>('/balance/purchases', { orderId });
  return { orderId, providerRef };
}

export async function pay(parent: Person, order: { orderId: string | null }): Promise<void> {
  await parent.api.post('/payments/confirm', await purchase(parent, order));
}
