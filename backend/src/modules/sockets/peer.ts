import { randomUUID } from 'node:crypto';
import type { Duplex } from 'node:stream';
import { ACCESS_ENDED_CODE, type AccountFrame, type RideFrame } from '@homebell/domain';
import type { WebSocket } from 'ws';
import type { Pass } from './admission.service.ts';

const MAX_UNREAD_BYTES = 256 * 1024;
const PROBE_INTERVAL_MS = 45_000;
const CLOSE_TIMEOUT_MS = 1000;

/** One open socket. */
export class Peer {
  readonly id = randomUUID();
  private lastTurn: Promise<unknown> = Promise.resolve();
  private isProbeUnanswered = false;

  constructor(
    readonly pass: Pass,
    private readonly socket: WebSocket,
    private readonly stream: Duplex,
  ) {
    const probing = setInterval(() => this.probe(), PROBE_INTERVAL_MS);
    socket.on('close', () => clearInterval(probing));
    socket.on('pong', () => (this.isProbeUnanswered = false));
    // ws has already sent the close frame that says what the client did wrong.
    socket.on('error', () => this.terminateSoon());
  }

  /** Sends the frames as one packet. A client that has stopped reading is dropped. */
  send(...frames: (AccountFrame | RideFrame)[]): void {
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) return this.socket.terminate();
    this.stream.cork();
    for (const frame of frames) this.socket.send(JSON.stringify(frame));
    this.stream.uncork();
  }

  /** Runs `work` after all the work given before it. */
  inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn.then(work, work);
    this.lastTurn = turn;
    return turn;
  }

  /** Leaves further frames waiting in the network. */
  stopReadingFor(milliseconds: number): void {
    if (this.socket.isPaused) return;
    this.socket.pause();
    setTimeout(() => this.socket.resume(), milliseconds).unref();
  }

  endAccess(): void {
    void this.close(ACCESS_ENDED_CODE, 'Access ended');
  }

  close(code: number, reason: string): Promise<unknown> {
    this.socket.close(code, reason);
    this.terminateSoon();
    return new Promise((resolve) => this.socket.once('close', resolve));
  }

  private terminateSoon(): void {
    setTimeout(() => this.socket.terminate(), CLOSE_TIMEOUT_MS).unref();
  }

  /** Finds a client that has gone without closing. */
  private probe(): void {
    if (this.isProbeUnanswered) return this.socket.terminate();
    this.isProbeUnanswered = true;
    this.socket.ping();
  }
}
