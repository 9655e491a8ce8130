import {
  destinationOf,
  findGap,
  type LatLng,
  pickupOf,
  type PlanGap,
  type TimedRide,
} from '@homebell/domain';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { OnlineDriver } from './online-drivers.ts';

const FIRST_LOOK_DRIVERS = 8;

/** A driver who has the time for a ride, if the roads allow. */
export interface Candidate {
  driver: OnlineDriver;
  gap: PlanGap;
}

/** Somewhere a driver may set off from: where they are, or where one of their rides ends. */
interface Origin {
  driver: OnlineDriver;
  point: LatLng;
}

const originsOf = (driver: OnlineDriver): Origin[] =>
  [driver.position, ...driver.rides.map(destinationOf)].map((point) => ({ driver, point }));

/** The online drivers as one round of offers sees them, at the moment when it began. */
export class Fleet {
  private readonly origins: Origin[];
  private readonly index: KDBush;
  private readonly taken = new Set<OnlineDriver>();

  constructor(
    private readonly drivers: Map<string, OnlineDriver>,
    readonly now: Date,
  ) {
    this.origins = [...drivers.values()].flatMap(originsOf);
    this.index = new KDBush(this.origins.length);
    for (const { point } of this.origins) this.index.add(point.lng, point.lat);
    this.index.finish();
  }

  named(driverId: string, ride: TimedRide): Candidate | null {
    const driver = this.drivers.get(driverId);
    const gap = driver && findGap(driver, ride, this.now);
    return gap ? { driver, gap } : null;
  }

  /** Those not yet taken in this round, the nearest to the pickup as the crow flies first. */
  *nearestFirst(ride: TimedRide): Generator<Candidate> {
    const { lng, lat } = pickupOf(ride);
    const given = new Set<number>();
    const isWanted = (id: number) => !given.has(id) && this.settingOffFrom(id, ride) !== null;

    for (let count = FIRST_LOOK_DRIVERS; this.taken.size < this.drivers.size; count *= 2) {
      const ids = around(this.index, lng, lat, count, Infinity, isWanted);
      yield* ids.flatMap((id) => this.settingOffFrom(id, ride) ?? []);
      if (ids.length < count) return;
      for (const id of ids) given.add(id);
    }
  }

  isTaken(driver: OnlineDriver): boolean {
    return this.taken.has(driver);
  }

  take(driver: OnlineDriver, ride: TimedRide, pickupAt: Date): void {
    this.taken.add(driver);
    driver.rides.push({ ...ride, promisedAt: pickupAt });
  }

  private settingOffFrom(originId: number, ride: TimedRide): Candidate | null {
    const origin = this.origins[originId];
    if (!origin || this.isTaken(origin.driver)) return null;
    const gap = findGap(origin.driver, ride, this.now);
    return gap?.from === origin.point ? { driver: origin.driver, gap } : null;
  }
}
