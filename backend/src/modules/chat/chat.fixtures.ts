import { randomUUID } from 'node:crypto';
import { itemsOf } from '../../../../test/harness/people.ts';

/** Sends a message, and waits until it is stored. */
export function say(socket, text, id = randomUUID()) {
  socket.send('chat.send', { id, text });
  return socket.next('chat.message', (message) => message.id === id);
}

/** Newest first. */
export const textsOf = async (request) => (await itemsOf(request)).map(({ text }) => text);
