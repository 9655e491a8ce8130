import type { Page, PageRequest } from '@homebell/domain';
import { type EntityManager, IsNull } from 'typeorm';
import { readPage } from '../../common/paging/read-page.ts';
import { takeTurn } from '../../infra/database/locks.ts';
import { ChatMessageEntity, type Thread } from './chat-message.entity.ts';

export const inThread = ({ ownerId, rideId }: Thread) => ({ ownerId, rideId: rideId ?? IsNull() });

/** Makes the changes to one chat take turns. */
export const lockThread = (tx: EntityManager, { ownerId, rideId }: Thread) =>
  takeTurn(tx, `chat ${ownerId} ${rideId}`);

/** Newest first. */
export function readThread(
  tx: EntityManager,
  thread: Thread,
  page: PageRequest,
): Promise<Page<ChatMessageEntity>> {
  const query = tx.createQueryBuilder(ChatMessageEntity, 'message').where(inThread(thread));
  return readPage(query, { by: 'sentAt', direction: 'DESC' }, page);
}
