import { firstName } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { refused } from '../../../common/errors/api.error.ts';
import { lockAccount } from '../../accounts/lock-account.ts';
import { ChildEntity } from '../../children/child.entity.ts';
import { findOwnChild } from '../../children/find-own-child.ts';
import { FileEntity } from '../../files/file.entity.ts';
import { SeriesEndings } from '../../packages/ending/series-endings.service.ts';
import { openRidesOfChild } from '../../rides/open-rides.ts';

@Injectable()
export class ChildRemovals {
  constructor(
    private readonly db: DataSource,
    private readonly endings: SeriesEndings,
  ) {}

  /** Past rides and their receipts stay, without the child. */
  remove(parent: Member, id: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      await lockAccount(tx, parent.id);
      const child = await findOwnChild(tx, parent.id, id);
      if ((await openRidesOfChild(tx, id)).length > 0) {
        const message = `${firstName(child.name)} still has rides to come. Cancel them first.`;
        throw refused({ code: 'childHasRides', message });
      }

      await this.endings.endForChild(tx, parent, id);
      await tx.delete(ChildEntity, id);
      if (child.photoFileId) await tx.delete(FileEntity, child.photoFileId);
    });
  }
}
