import { act } from '@testing-library/react-native';
import { wait } from './actions.ts';

/** Stands in for the server's end of every socket. Call it before rendering. */
export function fakeSockets() {
  const open = new Set();
  const fromApp = [];
  let isReachable = true;

  globalThis.WebSocket = class extends EventTarget {
    readyState = 0;

    constructor(url) {
      super();
      this.url = url;
      setTimeout(() => (isReachable ? this.accept() : this.close()));
    }

    emit(type, details) {
      this.dispatchEvent(Object.assign(new Event(type), details));
    }

    accept() {
      this.readyState = 1;
      open.add(this);
      this.emit('open');
    }

    send(data) {
      fromApp.push(JSON.parse(data));
      if (JSON.parse(data).event === 'heartbeat') setTimeout(() => this.emit('message', { data }));
    }

    close(code = 1006) {
      this.readyState = 3;
      open.delete(this);
      this.emit('close', { code, reason: '' });
    }
  };

  async function onEach(path, action) {
    const sockets = [...open].filter(({ url }) => url.endsWith(path));
    if (sockets.length === 0) throw new Error(`No socket is open on ${path}.`);
    act(() => sockets.forEach(action));
    await wait(200);
  }

  return {
    /** `path` is `/account` or `/ride/ID`. */
    send: (path, event, data) =>
      onEach(path, (socket) => socket.emit('message', { data: JSON.stringify({ event, data }) })),

    /** The data of each such frame that the app has sent. */
    received: (event) => fromApp.filter((frame) => frame.event === event).map(({ data }) => data),

    goDown() {
      isReachable = false;
      return onEach('', (socket) => socket.close());
    },

    /** The app finds out at its next try. */
    comeBack() {
      isReachable = true;
    },
  };
}
