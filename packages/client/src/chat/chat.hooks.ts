import type { AccountFrame, ChatMessage, RideFrame } from '@homebell/domain';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { usePagedList, useWrite } from '../queries/query.hooks.ts';
import { accountChannel, useAccountConnection } from '../sockets/account-socket.hooks.ts';
import { rideChannel } from '../tracking/ride-channel.ts';
import { chatApi } from './chat.api.ts';

const subscribeToNothing = () => () => {};

/** The socket that carries a chat: its ride's, or the account's for the chat with support. */
export function useChatSocket(
  rideId: string | null,
  onFrame: (frame: AccountFrame | RideFrame) => void,
) {
  const ride = rideId ? rideChannel({ id: rideId }) : null;
  const channel = ride ?? accountChannel;
  const hear = useEffectEvent(onFrame);
  useEffect(() => channel.join((frame) => hear(frame)), [channel]);

  const accountState = useAccountConnection();
  const rideState = useSyncExternalStore(
    ride?.store.subscribe ?? subscribeToNothing,
    () => ride?.store.getState().connection,
  );
  return { channel, connection: rideState ?? accountState };
}

function newestFirst(messages: ChatMessage[]): ChatMessage[] {
  const byId = new Map(messages.map((message) => [message.id, message]));
  return [...byId.values()].sort((one, other) => Date.parse(other.sentAt) - Date.parse(one.sentAt));
}

/** A chat's history and what its socket has brought since. Each driver of a ride has their own. */
export function useChatMessages(rideId: string | null, driverId: string | null) {
  const history = usePagedList(['chat', rideId, driverId], (cursor) =>
    chatApi.page(rideId, cursor),
  );
  const { refetch } = history;
  const [heard, setHeard] = useState<ChatMessage[]>([]);

  const { connection } = useChatSocket(rideId, (frame) => {
    if (frame.event !== 'chat.message') return;
    setHeard((earlier) => [...earlier, frame.data]);
    void refetch();
  });
  useEffect(() => {
    if (connection === 'open') void refetch();
  }, [connection, refetch]);

  return { history, connection, messages: newestFirst([...heard, ...(history.data ?? [])]) };
}

export const useMarkSeen = () => useWrite(chatApi.markSeen, []);
