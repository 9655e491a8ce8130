import { refused } from '@homebell/backend/common/errors/api.error';
import { Clock } from '@homebell/backend/infra/clock/clock';
import { Sweeper } from '@homebell/backend/infra/sweeps/sweeper';
import { RideEntity } from '@homebell/backend/modules/rides/ride.entity';
import { Inject, Injectable } from '@nestjs/common';
import { addSeconds, min, subSeconds } from 'date-fns';
import { DataSource, IsNull, Not } from 'typeorm';
import { JumpingClock } from '../server/stand-ins/jumping-clock.ts';
import { Fleet } from './fleet.sweep.ts';

/** Short enough that no car seems to lose its signal. */
const DRIVING_STRIDE_SECONDS = 45;
const NEXT_RIDE_LEAD_SECONDS = 60;

const NO_NEXT_RIDE = { code: 'noNextRide', message: 'No later ride is booked.' };
const PERSON_IS_DRIVING = {
  code: 'rideUnderWay',
  message: 'A person is driving a ride, or is due to. Finish that ride first.',
};

/** From when a ride needs its driver, or the search for one. */
const busyFrom = (ride: RideEntity) =>
  (ride.status === 'assigned' && ride.startBy) || ride.searchFrom;

/** Skips time without missing a ride: those on the way are driven, only faster. */
@Injectable()
export class FastForward {
  constructor(
    @Inject(Clock) private readonly clock: JumpingClock,
    private readonly db: DataSource,
    private readonly sweeper: Sweeper,
    private readonly fleet: Fleet,
  ) {}

  /** Stops early where a person has a ride to drive. */
  async to(target: Date): Promise<void> {
    await this.sweeper.catchUp();
    while (this.clock.now() < target) {
      const rides = await this.bookedRides();
      if (rides.some((ride) => this.needsPersonNow(ride))) return;
      const stride = addSeconds(this.clock.now(), DRIVING_STRIDE_SECONDS);
      const moments = rides.map(busyFrom).map((at) => (at > this.clock.now() ? at : stride));
      await this.clock.jumpTo(min([target, ...moments]));
      await this.sweeper.catchUp();
    }
  }

  /**
   * To just before the next pickup or, for a person online as a driver, to the next offer.
   * A parent with a ride ahead passes over other families' rides.
   */
  async toNextRide(userId?: string): Promise<void> {
    const rides = await this.bookedRides();
    if (rides.some((ride) => this.needsPersonNow(ride))) throw refused(PERSON_IS_DRIVING);
    const wantsOffer = await this.fleet.isPersonOnline();
    const momentOf = (ride: RideEntity) =>
      wantsOffer ? busyFrom(ride) : subSeconds(ride.scheduledAt, NEXT_RIDE_LEAD_SECONDS);
    const later = rides
      .filter((ride) => !wantsOffer || !this.isSimulated(ride))
      .filter((ride) => momentOf(ride) > this.clock.now());
    if (later.length === 0) throw refused(NO_NEXT_RIDE);
    const own = later.filter(({ parentId }) => parentId === userId);
    await this.to(min((own.length > 0 ? own : later).map(momentOf)));
  }

  private bookedRides(): Promise<RideEntity[]> {
    return this.db.manager.findBy(RideEntity, { endedAt: IsNull(), status: Not('pendingPayment') });
  }

  private isSimulated({ driverId }: RideEntity): boolean {
    return this.fleet.drivers.has(driverId ?? '');
  }

  private needsPersonNow(ride: RideEntity): boolean {
    return ride.driverId !== null && !this.isSimulated(ride) && busyFrom(ride) <= this.clock.now();
  }
}
