import { randomUUID } from 'node:crypto';
import {
  MAX_PLACES,
  metresBetween,
  type Page,
  type PageRequest,
  type PlaceInput,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, Not } from 'typeorm';
import { notFound, refused } from '../../common/errors/api.error.ts';
import { readPage } from '../../common/paging/read-page.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { lockAccount } from '../accounts/lock-account.ts';
import { Roads } from '../area/roads/roads.ts';
import { PlaceEntity } from './place.entity.ts';

const TOO_MANY_PLACES = {
  code: 'tooManyPlaces',
  message: `You can save up to ${MAX_PLACES} places. Delete one first.`,
};

const ALREADY_SAVED = {
  code: 'alreadySaved',
  message: 'This place was already saved, at its earlier position. Open it in Places to move it.',
};

@Injectable()
export class Places {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly roads: Roads,
  ) {}

  list(ownerId: string, page: PageRequest): Promise<Page<PlaceEntity>> {
    const query = this.db.createQueryBuilder(PlaceEntity, 'place').where({ ownerId });
    return readPage(query, { by: 'createdAt', direction: 'ASC' }, page);
  }

  async add(ownerId: string, { id = randomUUID(), ...address }: PlaceInput): Promise<PlaceEntity> {
    await this.roads.requireInArea(address);
    return this.db.transaction(async (tx) => {
      await lockAccount(tx, ownerId);
      const others = await tx.countBy(PlaceEntity, { ownerId, id: Not(id) });
      if (others >= MAX_PLACES) throw refused(TOO_MANY_PLACES);

      const earlierTry = await tx.findOneBy(PlaceEntity, { id });
      if (earlierTry && earlierTry.ownerId !== ownerId) throw notFound('place');
      if (earlierTry && metresBetween(earlierTry, address) > 0) throw refused(ALREADY_SAVED);
      return tx.save(PlaceEntity, { ...address, id, ownerId, createdAt: this.clock.now() });
    });
  }
}
