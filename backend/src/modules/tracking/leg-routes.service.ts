import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { minutesToMilliseconds } from 'date-fns';
import { LRUCache } from 'lru-cache';
import { Any, type EntityManager } from 'typeorm';
import { ApiError } from '../../common/errors/api.error.ts';
import { logFailure } from '../../common/errors/log-failure.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { RunsEvery, type Sweep } from '../../infra/sweeps/sweep.decorator.ts';
import { Roads } from '../area/roads/roads.ts';
import { TravelTimes } from '../area/travel-times/travel-times.ts';
import { findLegRoute, Leg, type LegRoute, type RouteAsk } from './eta/leg.ts';
import type { FoundRoute } from './report.ts';
import { TrackRouteEntity } from './track.entity.ts';
import { TrackedRide, type TrackRow } from './tracked-ride.ts';

const MAX_CACHED_LEGS = 20_000;
const UNUSED_LEG_MINUTES = 5;

/** Finds routes for cars, and keeps the stored ones ready for matching pings to. */
@Injectable()
@RunsEvery({ seconds: 60 })
export class LegRoutes implements Sweep {
  private readonly byRide = new LRUCache<string, Omit<FoundRoute, 'route'>>({
    max: MAX_CACHED_LEGS,
    ttl: minutesToMilliseconds(UNUSED_LEG_MINUTES),
    updateAgeOnGet: true,
  });

  constructor(
    private readonly clock: Clock,
    private readonly roads: Roads,
    private readonly travelTimes: TravelTimes,
  ) {}

  /** Undefined if routing fails. A refusal, as for a car off the map, isn't worth a log line. */
  async find(ask: RouteAsk): Promise<FoundRoute | undefined> {
    try {
      const route = await findLegRoute(this.roads, ask);
      return { id: randomUUID(), route, leg: this.toLeg(route) };
    } catch (error) {
      if (!(error instanceof ApiError)) logFailure(LegRoutes.name, error);
      return undefined;
    }
  }

  remember(rideId: string, { id, leg }: Omit<FoundRoute, 'route'>): void {
    this.byRide.set(rideId, { id, leg });
  }

  /** Puts each live ride on its stored route, reading only the routes that aren't cached. */
  async resume(tx: EntityManager, rows: TrackRow[]): Promise<TrackedRide[]> {
    const uncached = rows.filter((row) => row.routeId && !this.cachedLeg(row));
    if (uncached.length > 0) await this.load(tx, uncached);
    return rows.map((row) => new TrackedRide(row, this.cachedLeg(row)));
  }

  /** Forgets unused legs. The cache's own purging would set a timer at every ping. */
  run(): Promise<number> {
    this.byRide.purgeStale();
    return Promise.resolve(0);
  }

  private async load(tx: EntityManager, rows: TrackRow[]): Promise<void> {
    const routeIds = new Map(rows.map(({ id, routeId }) => [id, routeId]));
    const stored = await tx.findBy(TrackRouteEntity, { rideId: Any([...routeIds.keys()]) });
    for (const { rideId, route } of stored) {
      const id = routeIds.get(rideId);
      if (id) this.remember(rideId, { id, leg: this.toLeg(route) });
    }
  }

  private cachedLeg({ id, routeId }: TrackRow): Leg | null {
    const cached = this.byRide.get(id);
    return cached?.id === routeId ? cached.leg : null;
  }

  private toLeg(route: LegRoute): Leg {
    return new Leg(route, this.travelTimes.timetable(route, this.clock.now()));
  }
}
