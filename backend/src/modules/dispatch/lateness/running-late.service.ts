import { AWAITING_PICKUP_STATUSES, wrongStatus } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { refused } from '../../../common/errors/api.error.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { lockRide } from '../../rides/find-ride.ts';
import { RideWriter } from '../../rides/ride-writer.service.ts';
import { childRunningLate } from '../notices/driver-notices.ts';
import { RideNotices } from '../notices/ride-notices.service.ts';

@Injectable()
export class RunningLate {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly writer: RideWriter,
    private readonly notices: RideNotices,
  ) {}

  /** Tells the driver, once, that the child needs a moment. The ride's times don't change. */
  async tellDriver(parent: Member, rideId: string): Promise<void> {
    await this.db.transaction(async (tx) => {
      const ride = await lockRide(tx, parent, rideId);
      if (!AWAITING_PICKUP_STATUSES.includes(ride.status)) throw refused(wrongStatus(ride.status));
      if (ride.runningLateAt) return;

      await this.writer.amend(tx, ride, { runningLateAt: this.clock.now() });
      await this.notices.tellDriver(tx, ride, childRunningLate);
    });
  }
}
