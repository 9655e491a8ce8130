import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { EventBus } from '../../infra/events/event-bus.ts';
import { Alerts } from '../alerts/alerts.service.ts';
import { EtaNotices } from './eta-notices.service.ts';
import { LegRoutes } from './leg-routes.service.ts';
import { deleteRoutes, saveRoutes, saveTracks } from './track.queries.ts';
import type { TrackedRide, TrackRow } from './tracked-ride.ts';

/** Stores what has happened to live rides, and tells everyone who needs to know. */
@Injectable()
export class TrackWriter {
  constructor(
    private readonly events: EventBus,
    private readonly alerts: Alerts,
    private readonly routes: LegRoutes,
    private readonly notices: EtaNotices,
  ) {}

  async save(tx: EntityManager, rides: TrackedRide[]): Promise<void> {
    const rows = rides.map((ride) => ride.after());
    const moves = rides.flatMap((ride) => ride.moves);
    await saveTracks(tx, rows);
    await this.events.publishAll(tx, 'carMoved', moves);
    await this.replaceRoutes(tx, rides);
    await this.notices.sendDue(tx, rows);
    for (const { before, moves } of rides) {
      if (before.signalLost && moves.length > 0) await this.announceSignalBack(tx, before);
    }
  }

  private async replaceRoutes(tx: EntityManager, rides: TrackedRide[]): Promise<void> {
    const outdated = rides.filter(({ before, eta }) => before.routeId && !eta.leg);
    const outdatedIds = outdated.map(({ before }) => before.id);
    await deleteRoutes(tx, outdatedIds);

    const routes = [];
    for (const { before, newRoute } of rides) {
      if (!newRoute) continue;
      this.routes.remember(before.id, newRoute);
      routes.push({ rideId: before.id, route: newRoute.route });
    }
    const changes = routes.map(({ rideId }) => ({ rideId }));
    await saveRoutes(tx, routes);
    await this.events.publishAll(tx, 'routeChanged', changes);
  }

  private async announceSignalBack(tx: EntityManager, ride: TrackRow): Promise<void> {
    const userIds = [ride.parentId, ride.driverId].filter((id) => id !== null);
    await this.alerts.clear(tx, ride.id, ['signalLost']);
    await this.events.publish(tx, 'rideChanged', { rideId: ride.id, userIds });
  }
}
