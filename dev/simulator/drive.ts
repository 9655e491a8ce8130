import { type Ping, PING_INTERVAL_SECONDS, RouteLine, type RouteSummary } from '@homebell/domain';
import { addSeconds, differenceInMilliseconds } from 'date-fns';

const KPH_PER_METRE_A_SECOND = 3.6;

/** A car that follows a route at an even speed. It is parked before it leaves and once it arrives. */
export class Drive {
  readonly arriveAt: Date;
  private readonly line: RouteLine;

  constructor(
    private readonly route: Pick<RouteSummary, 'polyline' | 'seconds'>,
    readonly departAt: Date,
  ) {
    this.line = new RouteLine(route.polyline);
    this.arriveAt = addSeconds(departAt, route.seconds);
  }

  pingAt(at: Date): Ping {
    const speed = this.line.metres / Math.max(1, this.route.seconds);
    const driven = (speed * differenceInMilliseconds(at, this.departAt)) / 1000;
    const metres = Math.min(Math.max(driven, 0), this.line.metres);
    return {
      ...this.line.pointAt(metres),
      at: at.toISOString(),
      heading: this.line.headingAt(metres),
      speedKph: metres === driven ? speed * KPH_PER_METRE_A_SECOND : 0,
    };
  }

  /** What the driver's phone sends after one instant, up to and including another. */
  pingsBetween(after: Date, until: Date): Ping[] {
    const length = Math.floor(
      differenceInMilliseconds(until, after) / 1000 / PING_INTERVAL_SECONDS,
    );
    return Array.from({ length }, (_, index) =>
      this.pingAt(addSeconds(after, (index + 1) * PING_INTERVAL_SECONDS)),
    );
  }
}
