import { randomUUID } from 'node:crypto';
import {
  checkBirthDate,
  type ChildInput,
  MAX_CHILDREN,
  type Page,
  type PageRequest,
  toWallTime,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { badInput, refused } from '../../common/errors/api.error.ts';
import { readPage } from '../../common/paging/read-page.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { lockAccount } from '../accounts/lock-account.ts';
import { Area } from '../area/area.ts';
import { type FileContent, FileEntity } from '../files/file.entity.ts';
import { findOwnPlace } from '../places/find-own-place.ts';
import { ChildEntity } from './child.entity.ts';
import { findOwnChild } from './find-own-child.ts';

type ChildChanges = Partial<Omit<ChildInput, 'id'>>;

function freeColorAmong(siblings: ChildEntity[]): number {
  for (let color = 0; color < MAX_CHILDREN; color += 1) {
    if (!siblings.some(({ colorIndex }) => colorIndex === color)) return color;
  }
  const message = `An account can hold up to ${MAX_CHILDREN} children.`;
  throw refused({ code: 'tooManyChildren', message });
}

@Injectable()
export class Children {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
  ) {}

  list(parentId: string, page: PageRequest): Promise<Page<ChildEntity>> {
    const query = this.db.createQueryBuilder(ChildEntity, 'child').where({ parentId });
    return readPage(query, { by: 'createdAt', direction: 'ASC' }, page);
  }

  /** Sent again with the same id, it edits the child that the first try added. */
  add(parentId: string, { id = randomUUID(), ...details }: ChildInput): Promise<ChildEntity> {
    return this.db.transaction(async (tx) => {
      await lockAccount(tx, parentId);
      if (await tx.existsBy(ChildEntity, { id })) return this.change(tx, parentId, id, details);

      await this.check(tx, parentId, details);
      const colorIndex = freeColorAmong(await tx.findBy(ChildEntity, { parentId }));
      const createdAt = this.clock.now();
      return tx.save(ChildEntity, { ...details, id, parentId, colorIndex, createdAt });
    });
  }

  edit(parentId: string, id: string, changes: ChildChanges): Promise<ChildEntity> {
    return this.db.transaction(async (tx) => {
      await lockAccount(tx, parentId);
      return this.change(tx, parentId, id, changes);
    });
  }

  setPhoto(parentId: string, id: string, photo: FileContent | null): Promise<ChildEntity> {
    return this.db.transaction(async (tx) => {
      await lockAccount(tx, parentId);
      const child = await findOwnChild(tx, parentId, id);
      if (child.photoFileId) await tx.delete(FileEntity, child.photoFileId);
      const file = photo && (await tx.save(FileEntity, { ...photo, ownerId: parentId }));
      return tx.save(tx.merge(ChildEntity, child, { photoFileId: file?.id ?? null }));
    });
  }

  private async change(tx: EntityManager, parentId: string, id: string, changes: ChildChanges) {
    const child = await findOwnChild(tx, parentId, id);
    await this.check(tx, parentId, changes);
    return tx.save(tx.merge<ChildEntity>(ChildEntity, child, changes));
  }

  private async check(tx: EntityManager, parentId: string, changes: ChildChanges): Promise<void> {
    const today = toWallTime(this.clock.now(), this.area.timeZone).date;
    const problem = changes.birthDate && checkBirthDate(changes.birthDate, today);
    if (problem) throw badInput(problem.message, problem.code);
    if (changes.schoolPlaceId) await findOwnPlace(tx, parentId, changes.schoolPlaceId);
  }
}
