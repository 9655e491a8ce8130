import { isLiveStatus } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { unavailable } from '../../common/errors/api.error.ts';
import { logFailure } from '../../common/errors/log-failure.ts';
import { Clock } from '../../infra/clock/clock.ts';
import type { Outcome } from './batch-queue.ts';
import type { RouteAsk } from './eta/leg.ts';
import { judgeReports } from './judge-reports.ts';
import { LegRoutes } from './leg-routes.service.ts';
import type { Report } from './report.ts';
import { TrackWriter } from './track-writer.service.ts';
import { insertPings, lockTracks } from './track.queries.ts';
import type { TrackedRide } from './tracked-ride.ts';

export interface UnroutedCar {
  rideId: string;
  driverId: string;
  ask: RouteAsk;
}

interface BatchResult {
  /** One for each report. */
  outcomes: Outcome[];
  unrouted: UnroutedCar[];
}

function findUnroutedCars(rides: TrackedRide[]): UnroutedCar[] {
  return rides.flatMap(({ eta, before: { id, driverId } }) => {
    const ask = eta.askForRoute();
    return ask && driverId ? [{ rideId: id, driverId, ask }] : [];
  });
}

/** Applies the reports of many rides in one transaction, with a fixed number of queries. */
@Injectable()
export class ReportBatches {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly routes: LegRoutes,
    private readonly writer: TrackWriter,
  ) {}

  /** If a batch fails while the database is up, it is halved until the fault stands alone. */
  async write(reports: Report[]): Promise<BatchResult> {
    try {
      return await this.db.transaction((tx) => this.apply(tx, reports));
    } catch (error) {
      if (reports.length > 1 && (await this.isDatabaseUp())) return this.writeInHalves(reports);
      logFailure(ReportBatches.name, error);
      const failure = unavailable("We couldn't store that just now. Please send it again.");
      return { outcomes: reports.map(() => failure), unrouted: [] };
    }
  }

  private async writeInHalves(reports: Report[]): Promise<BatchResult> {
    const middle = Math.floor(reports.length / 2);
    const first = await this.write(reports.slice(0, middle));
    const second = await this.write(reports.slice(middle));
    return {
      outcomes: [...first.outcomes, ...second.outcomes],
      unrouted: [...first.unrouted, ...second.unrouted],
    };
  }

  private isDatabaseUp(): Promise<boolean> {
    return this.db.query('SELECT 1').then(
      () => true,
      () => false,
    );
  }

  private async apply(tx: EntityManager, reports: Report[]): Promise<BatchResult> {
    const rideIds = reports.map(({ rideId }) => rideId);
    const rows = await lockTracks(tx, rideIds);
    const { outcomes, taken } = await judgeReports(tx, reports, rows);
    const takenIds = new Set(taken.map(({ rideId }) => rideId));
    const liveRows = rows.filter(({ id, status }) => takenIds.has(id) && isLiveStatus(status));

    const rides = await this.routes.resume(tx, liveRows);
    const ridesById = new Map(rides.map((ride) => [ride.before.id, ride]));
    const now = this.clock.now();
    for (const report of taken) ridesById.get(report.rideId)?.take(report, now);
    const unrouted = findUnroutedCars(rides);

    await insertPings(tx, taken);
    await this.writer.save(tx, rides);
    return { outcomes, unrouted };
  }
}
