import type { Address } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull } from 'typeorm';
import { refused } from '../../../common/errors/api.error.ts';
import { lockAccount } from '../../accounts/lock-account.ts';
import { Roads } from '../../area/roads/roads.ts';
import { runningPackageUsesPlace } from '../../packages/running-series.ts';
import { findOwnPlace } from '../../places/find-own-place.ts';
import { PlaceEntity } from '../../places/place.entity.ts';
import { RideEntity } from '../../rides/ride.entity.ts';

async function requireUnused(tx: EntityManager, { id, ownerId, label }: PlaceEntity) {
  const inUseBy = (user: string) =>
    refused({
      code: 'placeInUse',
      message: `${user} uses ${label}, so it can be renamed but not moved or deleted.`,
    });

  if (await runningPackageUsesPlace(tx, id)) throw inUseBy('A school package');
  const rides = await tx.findBy(RideEntity, { parentId: ownerId, endedAt: IsNull() });
  const stops = rides.flatMap((ride) => ride.stops);
  if (stops.some(({ placeId }) => placeId === id)) throw inUseBy('An upcoming ride');
}

@Injectable()
export class PlaceChanges {
  constructor(
    private readonly db: DataSource,
    private readonly roads: Roads,
  ) {}

  edit(ownerId: string, id: string, changes: Partial<Address>): Promise<PlaceEntity> {
    return this.db.transaction(async (tx) => {
      await lockAccount(tx, ownerId);
      const place = await findOwnPlace(tx, ownerId, id);
      const { lat = place.lat, lng = place.lng } = changes;
      if (lat !== place.lat || lng !== place.lng) {
        await requireUnused(tx, place);
        await this.roads.requireInArea({ lat, lng });
      }
      return tx.save(tx.merge<PlaceEntity>(PlaceEntity, place, changes));
    });
  }

  remove(ownerId: string, id: string): Promise<void> {
    return this.db.transaction(async (tx) => {
      await lockAccount(tx, ownerId);
      await requireUnused(tx, await findOwnPlace(tx, ownerId, id));
      await tx.delete(PlaceEntity, id);
    });
  }
}
