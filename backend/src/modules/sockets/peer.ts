import type { Socket } from 'node:net';
import { ACCESS_ENDED_CODE, type AccountFrame, type RideFrame } from '@homebell/domain';
import type { WebSocket } from 'ws';
import type { Pass } from './admission.service.ts';
import { FrameAllowance } from './frame-allowance.ts';

const MAX_UNREAD_BYTES = 256 * 1024;
const GATHER_MS = 5;
const KEEP_ALIVE_MS = 60_000;
const CLOSE_TIMEOUT_MS = 1000;

/** One open socket. */
export class Peer {
  readonly allowance = new FrameAllowance();
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    readonly pass: Pass,
    private readonly socket: WebSocket,
    private readonly connection: Socket,
  ) {
    // Lets the system find a client that has gone without closing.
    connection.setKeepAlive(true, KEEP_ALIVE_MS);
    // ws has already sent the close frame that says what the client did wrong.
    socket.on('error', () => this.terminateSoon());
  }

  /** A client that has stopped reading is dropped. */
  send(...frames: (AccountFrame | RideFrame)[]): void {
    if (this.socket.readyState !== this.socket.OPEN) return;
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) return this.socket.terminate();
    this.gatherWrites();
    for (const frame of frames) this.socket.send(JSON.stringify(frame));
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

  /** A packet costs far more than a frame, so the frames that one ping causes share a packet. */
  private gatherWrites(): void {
    if (this.connection.writableCorked) return;
    this.connection.cork();
    setTimeout(() => this.connection.uncork(), GATHER_MS);
  }

  private terminateSoon(): void {
    setTimeout(() => this.socket.terminate(), CLOSE_TIMEOUT_MS).unref();
  }
}
