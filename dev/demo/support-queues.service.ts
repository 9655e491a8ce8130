import { Clock } from '@homebell/backend/infra/clock/clock';
import { Area } from '@homebell/backend/modules/area/area';
import { ChatWriter } from '@homebell/backend/modules/chat/chat-writer.service';
import { type Driver, toWallTime, type User } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { TestUsers } from '../server/test-users.service.ts';
import { ApiCaller } from '../simulator/api-caller.ts';
import { fillInApplication } from './application.ts';
import { APPLICANT, QUESTION } from './cast.ts';

/** Gives the demo agent something to do, once for each database. */
@Injectable()
export class SupportQueues {
  constructor(
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly testUsers: TestUsers,
    private readonly chat: ChatWriter,
  ) {}

  async fill(parentApi: ApiCaller): Promise<void> {
    await this.addApplicant(parentApi.serverUrl);
    await this.addTicket(parentApi);
  }

  private async addApplicant(serverUrl: string): Promise<void> {
    const { role, name, phone } = APPLICANT;
    const signIn = await this.testUsers.signIn({
      role,
      name,
      phone,
      verificationStatus: 'pending',
    });
    const api = new ApiCaller(serverUrl, signIn.token);
    if ((await api.call<Driver>('GET', '/driver')).photoUrl) return;
    const today = toWallTime(this.clock.now(), this.area.timeZone).date;
    await api.put('/driver/documents', await fillInApplication(APPLICANT, today));
  }

  private async addTicket(parentApi: ApiCaller): Promise<void> {
    const { id, role } = await parentApi.call<User>('GET', '/me');
    await this.chat.sendOnTicket({ id, role }, id, QUESTION);
  }
}
