import type { Ping } from '@homebell/domain';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { millisecondsInDay, secondsInMinute } from 'date-fns/constants';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { tooOften, unavailable } from '../../common/errors/api.error.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { BatchQueue, type Outcome } from './batch-queue.ts';
import { isFromFuture, secondsBetween } from './eta/fix-filter.ts';
import { LegRoutes } from './leg-routes.service.ts';
import { ReportBatches, type UnroutedCar } from './report-batches.service.ts';
import type { Report } from './report.ts';

const MAX_UNWRITTEN_PINGS = 20_000;
/** Enough for a phone to catch up on four hours at once. */
const MAX_PINGS_PER_DRIVER_MINUTE = 3000;
/** Beyond this, a car waits to ask again, so that bookings and steps still get their routes. */
const MAX_REROUTES_UNDER_WAY = 100;
const MAX_PING_AGE_MS = millisecondsInDay;

const isAncient = (ping: Ping, now: Date) => now.getTime() - Date.parse(ping.at) > MAX_PING_AGE_MS;

/** Oldest first, without the pings whose time can't be true. */
function inTimeOrder(pings: Ping[], now: Date): Ping[] {
  return pings
    .filter((ping) => !isFromFuture(ping, now) && !isAncient(ping, now))
    .sort((one, other) => secondsBetween(other, one));
}

/** Where pings come in, from a socket or a request. */
@Injectable()
export class PingIntake implements OnModuleDestroy {
  private readonly queue = new BatchQueue<Report>((reports) => this.write(reports));
  private readonly rate = new RateLimiterMemory({
    points: MAX_PINGS_PER_DRIVER_MINUTE,
    duration: secondsInMinute,
    keyPrefix: '',
  });
  private readonly reroutes = new Set<Promise<unknown>>();
  private unwrittenPings = 0;
  private isStopping = false;

  constructor(
    private readonly clock: Clock,
    private readonly batches: ReportBatches,
    private readonly routes: LegRoutes,
  ) {}

  /** Resolves once the pings are committed. */
  async store(driverId: string, rideId: string, pings: Ping[]): Promise<void> {
    await this.rate.consume(driverId, pings.length).catch(() => {
      throw tooOften(`Send at most ${MAX_PINGS_PER_DRIVER_MINUTE} pings a minute.`);
    });
    if (this.isStopping || this.unwrittenPings + pings.length > MAX_UNWRITTEN_PINGS) {
      throw unavailable("We can't take positions just now. Please send them again.");
    }

    this.unwrittenPings += pings.length;
    try {
      await this.queue.add({ rideId, driverId, pings: inTimeOrder(pings, this.clock.now()) });
    } finally {
      this.unwrittenPings -= pings.length;
    }
  }

  /** Waits for the pings taken so far, and for the routes that they called for. */
  async drain(): Promise<void> {
    await this.queue.drain();
    while (this.reroutes.size > 0) await Promise.all(this.reroutes);
  }

  async onModuleDestroy(): Promise<void> {
    this.isStopping = true;
    await this.drain();
  }

  private async write(reports: Report[]): Promise<Outcome[]> {
    const { outcomes, unrouted } = await this.batches.write(reports);
    for (const car of unrouted.slice(0, MAX_REROUTES_UNDER_WAY - this.reroutes.size)) {
      // A route that can't be stored needs no remedy: its ride is over, or will ask again.
      const reroute = Promise.allSettled([this.reroute(car)]);
      this.reroutes.add(reroute);
      void reroute.then(() => this.reroutes.delete(reroute));
    }
    return outcomes;
  }

  /** No ping waits for a route. Once found, it joins the queue like one. */
  private async reroute({ rideId, driverId, ask }: UnroutedCar): Promise<void> {
    const route = await this.routes.find(ask);
    if (route) await this.queue.add({ rideId, driverId, pings: [], route });
  }
}
