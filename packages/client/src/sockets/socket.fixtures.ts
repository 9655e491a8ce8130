import { afterEach, beforeEach, vi } from 'vitest';
import { connectTo } from '../connection/connection.ts';

/** The browser's socket, with the server's end in the test's hands. */
class FakeWebSocket extends EventTarget {
  static dialled = [];
  readyState = 0;
  sent = [];

  constructor(url, protocols) {
    super();
    FakeWebSocket.dialled.push(Object.assign(this, { url, protocols }));
  }

  emit(type, details) {
    this.dispatchEvent(Object.assign(new Event(type), details));
  }

  send(text) {
    this.sent.push(JSON.parse(text));
  }

  close(code = 1006) {
    this.readyState = 3;
    this.emit('close', { code });
  }

  accept() {
    this.readyState = 1;
    this.emit('open');
  }

  say(event, data) {
    this.emit('message', { data: JSON.stringify({ event, data }) });
  }
}

export const wait = (milliseconds = 1) => vi.advanceTimersByTimeAsync(milliseconds);

/** Gives the sockets that the running test has dialled, oldest first. */
export function fakeTheNetwork() {
  beforeEach(() => {
    vi.useFakeTimers();
    vi.stubGlobal('WebSocket', FakeWebSocket);
    FakeWebSocket.dialled.length = 0;
    connectTo({ baseUrl: 'https://homebell.test', readToken: async () => 'secret' });
  });
  afterEach(() => {
    vi.useRealTimers();
    vi.unstubAllGlobals();
    vi.restoreAllMocks();
  });
  return FakeWebSocket.dialled;
}
