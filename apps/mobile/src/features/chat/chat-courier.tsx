import { useChatSocket } from '@homebell/client';
import { useEffect } from 'react';
import { chatOutbox, type UnsentMessage, useChatOutbox } from './chat-outbox.ts';

/** Sends the outbox in order, whether or not a chat is on screen. */
export function ChatCourier() {
  return useChatOutbox(({ unsent }) => unsent)
    .filter(({ refusal }) => !refusal)
    .map((message) => <Delivery key={message.id} {...message} />);
}

/** Sends one message on each connection, until it comes back or is refused. */
function Delivery({ id, rideId, text }: UnsentMessage) {
  const { channel, connection } = useChatSocket(rideId, ({ event, data }) => {
    if (event === 'chat.message' && data.id === id) chatOutbox.remove(id);
    if (event === 'error' && data.about === id) chatOutbox.setRefusal(id, data.message);
  });

  useEffect(() => {
    if (connection === 'open') channel.send({ event: 'chat.send', data: { id, text } });
    if (connection === 'ended') chatOutbox.remove(id);
  }, [channel, connection, id, text]);

  return null;
}
