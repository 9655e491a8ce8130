import type { ClientFrame } from '@homebell/domain';
import { ServerSocket, type SocketOptions } from './server-socket.ts';

/** One socket, shared by every part of the app that needs it. */
export class Channel<Frame> {
  private readonly options: SocketOptions<Frame>;
  private readonly members = new Set<{ onFrame?: (frame: Frame) => void }>();
  private socket?: ServerSocket<Frame>;

  constructor(options: SocketOptions<Frame>) {
    this.options = options;
  }

  /** Keeps the socket open until the returned function is called. */
  join(onFrame?: (frame: Frame) => void): () => void {
    const member = { onFrame };
    this.members.add(member);
    this.socket ??= new ServerSocket<Frame>({
      ...this.options,
      onFrame: (frame) => this.tell(frame),
    });
    return () => {
      this.members.delete(member);
      if (this.members.size === 0) this.disconnect();
    };
  }

  /** False if the socket isn't open. */
  send(frame: ClientFrame): boolean {
    return this.socket?.send(frame) ?? false;
  }

  private tell(frame: Frame): void {
    this.options.onFrame?.(frame);
    for (const { onFrame } of this.members) onFrame?.(frame);
  }

  private disconnect(): void {
    this.socket?.close();
    this.socket = undefined;
    this.options.onState('connecting');
  }
}
