import { stopsAhead } from '@homebell/domain';
import type { ServerEvents } from '../../infra/events/server-events.ts';
import type { RideEntity } from '../rides/ride.entity.ts';
import type { Leg } from './eta/leg.ts';
import { LiveEta } from './eta/live-eta.ts';
import type { FoundRoute, Report } from './report.ts';
import type { TrackEntity } from './track.entity.ts';

type People = 'parentId' | 'childId' | 'driverId';
type Times = 'scheduledAt' | 'promisedAt' | 'plannedEndAt' | 'endedAt' | 'etaAt';

/** A track, with the columns of its ride that tracking uses. */
export type TrackRow = TrackEntity &
  Pick<RideEntity, People | Times | 'status' | 'stops' | 'position' | 'signalLost'>;

/** A live ride for the length of one transaction: what was read, and what has happened since. */
export class TrackedRide {
  readonly eta: LiveEta;
  readonly moves: ServerEvents['carMoved'][] = [];
  newRoute: FoundRoute | null = null;
  private heardAt: Date | null;

  constructor(
    readonly before: TrackRow,
    leg: Leg | null,
  ) {
    const { position, progress } = before;
    this.eta = new LiveEta({ position, progress, leg, stops: stopsAhead(before) });
    this.heardAt = before.heardAt;
  }

  take({ pings, route }: Pick<Report, 'pings' | 'route'>, now: Date): void {
    if (route && this.eta.take(route.leg)) this.newRoute = route;

    const position = pings.filter((ping) => this.eta.accept(ping, now)).at(-1);
    if (!position) return;
    this.heardAt = now;
    const etaAt = this.eta.arrivalAt?.toISOString() ?? null;
    this.moves.push({ rideId: this.before.id, position, etaAt });
  }

  after(): TrackRow {
    const { before, eta } = this;
    return {
      ...before,
      position: eta.position,
      etaAt: eta.arrivalAt,
      signalLost: before.signalLost && this.moves.length === 0,
      routeId: eta.leg && (this.newRoute?.id ?? before.routeId),
      progress: eta.progress,
      heardAt: this.heardAt,
    };
  }
}
