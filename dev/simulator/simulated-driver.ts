import {
  decodePolyline,
  encodePolyline,
  isLiveStatus,
  type LatLng,
  metresBetween,
  nextStep,
  type NextStep,
  type Offer,
  type Ride,
  type RouteSummary,
  STEP_PATHS,
  type Stop,
} from '@homebell/domain';
import { addMinutes, addSeconds, max, min, subMinutes, subSeconds } from 'date-fns';
import type { ApiCaller } from './api-caller.ts';
import { Drive } from './drive.ts';

const BOARDING_SECONDS = 10;
/** `startBy` allows for bad traffic, which a simulated car never meets. */
const MAX_DAWDLE_MINUTES = 3;
/** A stop further than this from the road has a driveway, as far as the car is concerned. */
const KERBSIDE_METRES = 100;
const MAX_UNSENT_MINUTES = 2;

interface Leg {
  rideId: string;
  stop: Stop;
  drive: Drive;
  pingedAt: Date;
}

function departureFor({ status, scheduledAt, startBy }: Ride, seconds: number, now: Date): Date {
  if (status !== 'assigned') return now;
  const justInTime = subSeconds(scheduledAt, seconds + BOARDING_SECONDS);
  return max([now, min([justInTime, addMinutes(startBy ?? now, MAX_DAWDLE_MINUTES)])]);
}

function timeFor({ kind }: NextStep, ride: Ride, drive: Drive): Date {
  if (kind === 'start') return drive.departAt;
  if (kind === 'arrive') return drive.arriveAt;
  return max([addSeconds(drive.arriveAt, BOARDING_SECONDS), ride.scheduledAt]);
}

/** Does what a driver's phone does, through the public API. It can take up a ride at any point. */
export class SimulatedDriver {
  /** It had no ride at its last turn. */
  isIdle = false;
  private leg: Leg | null = null;
  private isOnline: boolean | null = null;

  constructor(
    private readonly api: ApiCaller,
    private readonly base: LatLng,
  ) {}

  async setOnline(online: boolean): Promise<void> {
    if (online !== this.isOnline) await this.api.put('/driver/online', { online, ...this.base });
    this.isOnline = online;
  }

  /** Does what is due by the server's clock, and resolves to how many buttons it pressed. */
  async act(): Promise<number> {
    this.isIdle = false;
    const offers = await this.api.list<Offer>('/driver/offers');
    for (const { rideId } of offers) await this.api.post(`/rides/${rideId}/accept`);

    const rides = await this.api.list<Ride>('/rides', { phase: 'open' });
    const ride = rides.find(({ status }) => isLiveStatus(status)) ?? rides[0];
    if (ride) return offers.length + (await this.advance(ride));

    // Back at its base, it has a new position to report.
    if (this.leg) this.isOnline = null;
    this.leg = null;
    this.isIdle = true;
    return 0;
  }

  private async advance(ride: Ride): Promise<number> {
    const { now } = this.api;
    const step = nextStep(ride);
    if (!step) return 0;
    const { stop } = step;
    if (this.leg?.rideId !== ride.id || this.leg.stop.order !== stop.order) {
      this.leg = await this.planLeg(ride, stop, now);
    }
    if (isLiveStatus(ride.status)) await this.sendPings(this.leg, now);

    if (now < timeFor(step, ride, this.leg.drive)) return 0;
    const stopOrder = stop.kind === 'stop' ? stop.order : undefined;
    await this.api.post(`/rides/${ride.id}/${STEP_PATHS[step.kind]}`, {
      ...this.leg.drive.pingAt(now),
      stopOrder,
    });
    return 1;
  }

  private async planLeg(ride: Ride, stop: Stop, now: Date): Promise<Leg> {
    const route = await this.findWay(
      this.leg?.drive.pingAt(now) ?? ride.position ?? this.base,
      stop,
    );
    const departAt = departureFor(ride, route.seconds, now);
    return { rideId: ride.id, stop, drive: new Drive(route, departAt), pingedAt: departAt };
  }

  /** With no road to take, as for a ride left over from another area, the car is simply there. */
  private async findWay(car: LatLng, stop: Stop) {
    const route = await this.api
      .post<RouteSummary>('/route', { points: [car, stop] })
      .catch(() => null);
    if (!route) return { polyline: encodePolyline([stop, stop]), seconds: 0 };
    const road = decodePolyline(route.polyline);
    const driveway = metresBetween(road.at(-1) ?? car, stop) > KERBSIDE_METRES ? [stop] : [];
    return { polyline: encodePolyline([...road, ...driveway]), seconds: route.seconds };
  }

  private async sendPings(leg: Leg, now: Date): Promise<void> {
    const since = max([leg.pingedAt, subMinutes(now, MAX_UNSENT_MINUTES)]);
    const pings = leg.drive.pingsBetween(since, now);
    const latest = pings.at(-1);
    if (!latest) return;
    await this.api.post(`/rides/${leg.rideId}/pings`, { pings });
    leg.pingedAt = new Date(latest.at);
  }
}
