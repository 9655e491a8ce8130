import type { NotificationSettings, Page, PageRequest } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { readPage } from '../../common/paging/read-page.ts';
import { lockAccount } from '../accounts/lock-account.ts';
import { MutedKindEntity } from './muted-kind.entity.ts';
import { NotificationEntity } from './notification.entity.ts';

/** A user's own notices, and which of them are pushed. */
@Injectable()
export class Inbox {
  constructor(private readonly db: DataSource) {}

  list(userId: string, page: PageRequest): Promise<Page<NotificationEntity>> {
    const query = this.db.createQueryBuilder(NotificationEntity, 'notice').where({ userId });
    return readPage(query, { by: 'sentAt', direction: 'DESC' }, page);
  }

  async readAll(userId: string): Promise<void> {
    await this.db.manager.update(NotificationEntity, { userId, read: false }, { read: true });
  }

  async settings(userId: string): Promise<NotificationSettings> {
    const muted = await this.db.manager.findBy(MutedKindEntity, { userId });
    return { mutedKinds: muted.map(({ kind }) => kind) };
  }

  async saveSettings(userId: string, { mutedKinds }: NotificationSettings): Promise<void> {
    const muted = [...new Set(mutedKinds)].map((kind) => ({ userId, kind }));
    await this.db.transaction(async (tx) => {
      await lockAccount(tx, userId);
      await tx.delete(MutedKindEntity, { userId });
      await tx.insert(MutedKindEntity, muted);
    });
  }
}
