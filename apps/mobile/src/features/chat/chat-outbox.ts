import type { ChatMessage } from '@homebell/domain';
import { createUserStore, newId } from '../../common/index.ts';

export interface UnsentMessage extends Pick<ChatMessage, 'id' | 'rideId' | 'text'> {
  /** Why the server turned it down. It then waits until its author retries or removes it. */
  refusal: string | null;
}

/** What the server hasn't stored yet, oldest first. */
export const useChatOutbox = createUserStore<{ unsent: UnsentMessage[] }>('chat', { unsent: [] });

function update(change: (unsent: UnsentMessage[]) => UnsentMessage[]): void {
  void useChatOutbox.setState(({ unsent }) => ({ unsent: change(unsent) }));
}

export const chatOutbox = {
  add: (rideId: string | null, text: string) =>
    update((unsent) => [...unsent, { id: newId(), rideId, text, refusal: null }]),
  remove: (id: string) => update((unsent) => unsent.filter((message) => message.id !== id)),
  setRefusal: (id: string, refusal: string | null) =>
    update((unsent) => unsent.map((each) => (each.id === id ? { ...each, refusal } : each))),
};
