import { AWAITING_PICKUP_STATUSES, resumedSearchWindow, wrongStatus } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { refused } from '../../../common/errors/api.error.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { RideWriter, type StatusChange } from '../../rides/ride-writer.service.ts';
import type { RideChanges, RideEntity } from '../../rides/ride.entity.ts';
import { rideTakenBack } from '../notices/driver-notices.ts';
import { driverChanged } from '../notices/parent-notices.ts';
import { RideNotices } from '../notices/ride-notices.service.ts';
import { OfferEntity } from '../offers/offer.entity.ts';

/** `promisedAt` stays, so a family that has been let down can still cancel free once it is late. */
const WITHOUT_A_DRIVER: RideChanges = {
  driverId: null,
  startBy: null,
  followsRideId: null,
  handBackAt: null,
  isReportedLate: false,
  runningLateAt: null,
  isUrgent: true,
};

@Injectable()
export class HandBacks {
  constructor(
    private readonly clock: Clock,
    private readonly writer: RideWriter,
    private readonly notices: RideNotices,
  ) {}

  /** Takes a locked ride from its driver, who isn't asked again, and resumes its search. */
  async handBack(
    tx: EntityManager,
    ride: RideEntity,
    { by, note }: Pick<StatusChange, 'by' | 'note'>,
  ): Promise<void> {
    if (!AWAITING_PICKUP_STATUSES.includes(ride.status)) throw refused(wrongStatus(ride.status));

    const now = this.clock.now();
    const search = resumedSearchWindow(ride, now);
    const stops = ride.stops.map((stop) => ({ ...stop, arrivedAt: null }));
    const changes = { ...WITHOUT_A_DRIVER, ...search, stops };
    const change: StatusChange = { to: 'searching', by, note, at: now, changes };
    const searching = await this.writer.changeStatus(tx, ride.id, change);
    await tx.update(OfferEntity, { rideId: ride.id, state: 'accepted' }, { state: 'handedBack' });

    if (search.searchUntil > now) await this.notices.tellParent(tx, searching, driverChanged);
    if (by.role !== 'driver') await this.notices.tellDriver(tx, ride, rideTakenBack);
  }
}
