import type { EntityManager } from 'typeorm';
import { refused } from '../../common/errors/api.error.ts';
import { ROW_LOCK } from '../../infra/database/locks.ts';
import { UserEntity } from './user.entity.ts';

/** Makes one account's changes take turns. Lock the account first, then its rides and payments. */
export function lockAccount(tx: EntityManager, userId: string): Promise<UserEntity> {
  return tx.findOneOrFail(UserEntity, { where: { id: userId }, lock: ROW_LOCK });
}

/** The same, for an action that takes on new rides. */
export async function lockActiveAccount(tx: EntityManager, userId: string): Promise<void> {
  const user = await lockAccount(tx, userId);
  if (user.deletionRequestedAt) {
    throw refused({
      code: 'deletionPending',
      message: 'Your account is waiting to be deleted. Keep it, under Account, to go on.',
    });
  }
}
