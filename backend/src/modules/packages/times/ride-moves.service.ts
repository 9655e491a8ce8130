import {
  checkMovable,
  FREE_CHANGE_MINUTES,
  fromWallTime,
  type RideMove,
  searchWindowFor,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { isEqual } from 'date-fns';
import { DataSource } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { enforce } from '../../../common/errors/api.error.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { lockAccount } from '../../accounts/lock-account.ts';
import { Area } from '../../area/area.ts';
import { Roads } from '../../area/roads/roads.ts';
import { TravelTimes } from '../../area/travel-times/travel-times.ts';
import { lockRide } from '../../rides/find-ride.ts';
import { RideWriter } from '../../rides/ride-writer.service.ts';
import type { RideChanges, RideEntity } from '../../rides/ride.entity.ts';
import { Slots } from './slots.service.ts';

/** A ride remembers how it was before its first move, and is like that again once put back. */
function marksAfterMove(ride: RideEntity, pickupAt: Date, { arriveBy }: RideMove): RideChanges {
  const movedFrom = ride.movedFrom ?? ride.scheduledAt;
  const usualArriveBy = ride.movedFrom ? ride.usualArriveBy : ride.arriveBy;
  return isEqual(pickupAt, movedFrom)
    ? { arriveBy: arriveBy ?? usualArriveBy, movedFrom: null, usualArriveBy: null }
    : { arriveBy: arriveBy ?? null, movedFrom, usualArriveBy };
}

/** Moves one package ride or later quick ride. No offer has gone out for it yet. */
@Injectable()
export class RideMoves {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly roads: Roads,
    private readonly travelTimes: TravelTimes,
    private readonly slots: Slots,
    private readonly writer: RideWriter,
  ) {}

  async move(parent: Member, rideId: string, move: RideMove): Promise<void> {
    await this.db.transaction(async (tx) => {
      await lockAccount(tx, parent.id);
      const ride = await lockRide(tx, parent, rideId);
      const now = this.clock.now();
      enforce(checkMovable(ride, now));
      const route = await this.roads.route(ride.stops);
      await this.slots.require(tx, ride, { ...move, route, noticeMinutes: FREE_CHANGE_MINUTES });

      const scheduledAt = fromWallTime(move, this.area.timeZone);
      await this.writer.amend(tx, ride, {
        scheduledAt,
        plannedEndAt: this.travelTimes.plannedEnd(route, scheduledAt),
        ...marksAfterMove(ride, scheduledAt, move),
        ...searchWindowFor(ride.type, scheduledAt, now),
      });
    });
  }
}
