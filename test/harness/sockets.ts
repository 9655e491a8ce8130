import { once } from 'node:events';
import { SOCKET_PROTOCOL } from '@homebell/domain';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

const PATIENCE = { timeout: 15_000, interval: 5 };

/** A plain client that keeps every frame it is sent. */
class TestSocket {
  frames = [];
  taken = new Set();

  constructor(socket) {
    this.socket = socket;
    /** Resolves to the close code. */
    this.closed = new Promise((resolve) => socket.on('close', resolve));
    socket.on('message', (text) => this.frames.push(JSON.parse(text)));
  }

  send(event, data = {}) {
    this.socket.send(JSON.stringify({ event, data }));
  }

  /** The data of the earliest frame of this kind that `next` hasn't given yet, and that `fits`. */
  async next(event, fits = () => true) {
    const isWanted = (frame) => frame.event === event && !this.taken.has(frame) && fits(frame.data);
    const frame = await vi.waitUntil(() => this.frames.find(isWanted), PATIENCE);
    this.taken.add(frame);
    return frame.data;
  }

  /** The data of all frames of this kind so far. */
  heard(event) {
    return this.frames.filter((frame) => frame.event === event).map(({ data }) => data);
  }
}

function dial(server, path, token) {
  const protocols = token ? [SOCKET_PROTOCOL, token] : [SOCKET_PROTOCOL];
  const socket = new WebSocket(server.url.replace('http', 'ws') + path, protocols, {
    headers: server.headers,
  });
  socket.on('error', () => {});
  onTestFinished(() => socket.terminate());
  return socket;
}

async function open(server, path, token) {
  const client = new TestSocket(dial(server, path, token));
  await once(client.socket, 'open');
  return client;
}

export const openAccountSocket = (server, user) => open(server, '/account', user.token);

/**
 * `holder` is a user or a share link. The frames that come on connecting are set aside, by event,
 * in `snapshot`.
 */
export async function openRideSocket(server, holder, ride) {
  const client = await open(server, `/ride/${ride.id}`, holder.token);
  await client.next('status');
  client.send('heartbeat');
  await client.next('heartbeat');
  const opening = client.frames.splice(0).filter(({ event }) => event !== 'heartbeat');
  client.snapshot = Object.fromEntries(opening.map(({ event, data }) => [event, data]));
  return client;
}

/** The HTTP status that a handshake gets: 101 if the socket opens. */
export function handshakeStatus(server, path, token) {
  const socket = dial(server, path, token);
  return new Promise((resolve, reject) => {
    socket.on('open', () => resolve(101));
    socket.on('unexpected-response', (_request, response) => resolve(response.statusCode));
    socket.on('error', reject);
  });
}
