import type { Ride, RouteSummary } from '@homebell/domain';
import { Drive } from '../../simulator/drive.ts';
import type { Family } from './family.ts';
import { pay, type Person, type Stage } from './stage.ts';

export type DrivenRide = Omit<Ride, 'driver'> & { driver: Person };

const TO_ONBOARD = ['accept', 'start', 'arrive', 'pick-up'];

/** Leaves one quick ride at each stage, each with a driver of its own. It takes about five hours. */
export async function addRides(stage: Stage, family: Family) {
  const { parent, child, sibling, home, club, school } = family;

  async function offer(places = [home, school], rider = child): Promise<DrivenRide> {
    const order = { childId: rider.id, placeIds: places.map(({ id }) => id), when: 'now' };
    const ride = await parent.api.post<Ride>('/rides', order);
    await pay(parent, ride);
    const driver = await stage.addPerson('driver', 'Sam Okafor');
    await driver.api.put('/driver/online', { ...home, online: true });
    await stage.runDueWork();
    return { ...ride, driver };
  }

  /** The driver then goes offline, so as to be offered no other ride. */
  async function takeSteps(ride: DrivenRide, steps: string[]): Promise<DrivenRide> {
    for (const step of steps) await ride.driver.api.post(`/rides/${ride.id}/${step}`, home);
    await ride.driver.api.put('/driver/online', { online: false });
    return ride;
  }

  async function driveToSchool(ride: DrivenRide): Promise<DrivenRide> {
    const { api } = ride.driver;
    const route = await api.post<RouteSummary>('/route', { points: [home, school] });
    const drive = new Drive(route, stage.now);
    const pings = drive.pingsBetween(stage.now, drive.arriveAt);
    await stage.moveClockTo(drive.arriveAt);
    await api.post(`/rides/${ride.id}/pings`, { pings });
    await api.post(`/rides/${ride.id}/drop-off`, school);
    return ride;
  }

  /** An hour later, the same child may be booked again. */
  async function leaveAfter(ride: DrivenRide, steps: string[]): Promise<DrivenRide> {
    await takeSteps(ride, steps);
    await stage.moveClockBy({ hours: 1 });
    return ride;
  }

  return {
    completed: await driveToSchool(await takeSteps(await offer(), TO_ONBOARD)),
    onboard: await leaveAfter(await offer(), TO_ONBOARD),
    withStopAhead: await leaveAfter(await offer([home, club, school]), TO_ONBOARD),
    arrived: await leaveAfter(await offer(), ['accept', 'start', 'arrive']),
    started: await leaveAfter(await offer(), ['accept', 'start']),
    assigned: await takeSteps(await offer(), ['accept']),
    offered: await offer([home, school], sibling),
  };
}
