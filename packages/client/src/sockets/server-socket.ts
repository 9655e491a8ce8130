import { ACCESS_ENDED_CODE, type ClientFrame, HEARTBEAT, SOCKET_PROTOCOL } from '@homebell/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import ReconnectingWebSocket from 'partysocket/ws';
import { currentConnection } from '../connection/connection.ts';
import { RequestError } from '../connection/request.error.ts';

const QUIET_MS = 10_000;
const ANSWER_TIMEOUT_MS = 5000;
const CONNECT_TIMEOUT_MS = 10_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 8000;

/** `ended` is for good: the sign-in or share link no longer opens this socket. */
export type SocketState = 'connecting' | 'open' | 'reconnecting' | 'ended';

export interface SocketOptions<Frame> {
  path: string;
  /** Used in place of the sign-in. */
  shareToken?: string;
  /** A request that needs the same access. A refused handshake doesn't say why; its reply does. */
  checkAccess(): Promise<unknown>;
  onFrame?(frame: Frame): void;
  onState(state: SocketState): void;
}

/** A socket that keeps itself connected until it is closed or its access ends. */
export class ServerSocket<Frame> {
  private readonly options: SocketOptions<Frame>;
  private readonly subscriptions: (() => void)[];
  private socket: ReconnectingWebSocket;
  private silenceTimer?: ReturnType<typeof setTimeout>;

  constructor(options: SocketOptions<Frame>) {
    this.options = options;
    this.socket = this.dial();
    this.subscriptions = [
      onlineManager.subscribe(() => this.redial()),
      focusManager.subscribe((isFocused) => isFocused && this.testConnection()),
    ];
  }

  /** False if the socket isn't open. Nothing is kept for later. */
  send(frame: ClientFrame): boolean {
    const isOpen = this.socket.readyState === this.socket.OPEN;
    return isOpen && this.socket.send(JSON.stringify(frame));
  }

  close(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.hangUp();
  }

  private dial(): ReconnectingWebSocket {
    const connection = currentConnection();
    const { path, shareToken } = this.options;
    const url = connection.baseUrl.replace(/^http/, 'ws') + path;
    const protocols = async () => {
      const token = shareToken ?? (await connection.readToken());
      return token ? [SOCKET_PROTOCOL, token] : [SOCKET_PROTOCOL];
    };
    // Spreads out the phones that lose a server at the same moment.
    const jitter = 1 + Math.random();
    const socket = new ReconnectingWebSocket(url, protocols, {
      minReconnectionDelay: FIRST_RETRY_MS * jitter,
      maxReconnectionDelay: LONGEST_RETRY_MS * jitter,
      reconnectionDelayGrowFactor: 2,
      connectionTimeout: CONNECT_TIMEOUT_MS,
    });
    socket.onopen = () => {
      this.awaitSilence();
      this.options.onState('open');
    };
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      this.awaitSilence();
      this.options.onFrame?.(JSON.parse(data) as Frame);
    };
    socket.onclose = ({ code }) => {
      clearTimeout(this.silenceTimer);
      if (code === ACCESS_ENDED_CODE) this.end();
      else this.options.onState('reconnecting');
    };
    socket.onerror = () => void this.endIfRefused(socket);
    return socket;
  }

  private hangUp(): void {
    clearTimeout(this.silenceTimer);
    this.socket.onclose = null;
    this.socket.close();
  }

  /** Starts afresh, without waiting out the backoff. */
  private redial(): void {
    this.hangUp();
    this.socket = this.dial();
    this.options.onState('reconnecting');
  }

  private end(): void {
    this.close();
    this.options.onState('ended');
  }

  private async endIfRefused(socket: ReconnectingWebSocket): Promise<void> {
    try {
      await this.options.checkAccess();
    } catch (error) {
      const isRefused = RequestError.isRefusal(error);
      if (isRefused && socket.shouldReconnect) this.end();
    }
  }

  private awaitSilence(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(() => this.testConnection(), QUIET_MS);
  }

  /** A connection can die without closing, as when a phone leaves Wi-Fi. */
  private testConnection(): void {
    clearTimeout(this.silenceTimer);
    if (this.send(HEARTBEAT))
      this.silenceTimer = setTimeout(() => this.redial(), ANSWER_TIMEOUT_MS);
    else this.redial();
  }
}
