import { randomUUID } from 'node:crypto';
import { stopsThrough } from '@homebell/domain';
import { addMinutes } from 'date-fns';
import { onTestFinished, vi } from 'vitest';
import { addOnlineDriver, driveTo, northOf, offersOf } from '../../../../test/harness/driving.ts';
import { bookQuickRide, readRide } from '../../../../test/harness/orders.ts';
import { addFamily } from '../../../../test/harness/people.ts';
import { TravelTimes } from '../area/travel-times/travel-times.ts';
import { SYSTEM } from '../rides/actor.ts';
import { RideWriter } from '../rides/ride-writer.service.ts';
import { Drives } from './reach/drives.service.ts';

export const SCHOOL_FARE_MINOR = 700;
const SCHOOL_RIDE_MINUTES = 10;

/** A time on the day on which the test server's clock starts, at 06:00. */
export const at = (time) => new Date(`2027-03-08T${time}Z`).toISOString();

/** One school ride of ten minutes, with no package around it. It comes with its family. */
export async function scheduleRide(server, { time = '07:30', type = 'schoolAm', family } = {}) {
  const { parent, child, home, school } = (family ??= await addFamily(server));
  const ride = {
    id: randomUUID(),
    parentId: parent.id,
    childId: child.id,
    type,
    status: 'scheduled',
    stops: stopsThrough(type === 'schoolAm' ? [home, school] : [school, home]),
    km: 2.5,
    fareMinor: SCHOOL_FARE_MINOR,
    scheduledAt: new Date(at(time)),
    plannedEndAt: addMinutes(at(time), SCHOOL_RIDE_MINUTES),
  };
  await server.db.transaction((tx) => server.app.get(RideWriter).create(tx, [ride], SYSTEM));
  return { ...ride, family, parent, pickup: ride.stops[0], destination: ride.stops[1] };
}

export const reread = (ride) => readRide(ride.parent, ride);

export const statusOf = async (ride) => (await reread(ride)).status;

export const offeredTo = async (driver) => (await offersOf(driver)).map(({ rideId }) => rideId);

export const answer = (driver, ride, verb) => driver.post(`/rides/${ride.id}/${verb}`);

/** It is 07:00, and a 07:30 ride has just been offered to a driver near its pickup. */
export async function offerRide(server) {
  const ride = await scheduleRide(server);
  const driver = await addOnlineDriver(server, northOf(ride.pickup, 20));
  await server.moveClockTo(at('07:00'));
  return { ride, driver, parent: ride.parent };
}

/** The same, and the driver has already taken the ride to this status. */
export async function driveRide(server, status) {
  const offered = await offerRide(server);
  await driveTo(server, offered.ride, status, { driver: offered.driver });
  return offered;
}

/** A family whose child `driver` has just driven. The driver is offline again. */
export async function addFamilyWithDriver(server, details) {
  const family = await addFamily(server, details);
  return { family, driver: await driveTo(server, await bookQuickRide(family), 'completed') };
}

/** Makes every drive take this long, so that a limit can be met to the second. */
export function fixDriveTimes(server, { cautiousSeconds, typicalSeconds = cautiousSeconds / 2 }) {
  const forgetDrives = () => server.app.get(Drives).known.clear();
  forgetDrives();
  onTestFinished(forgetDrives);
  const travelTimes = server.app.get(TravelTimes);
  vi.spyOn(travelTimes, 'cautiousSeconds').mockReturnValue(cautiousSeconds);
  vi.spyOn(travelTimes, 'typicalSeconds').mockReturnValue(typicalSeconds);
}

export async function openAlerts(server) {
  const alerts = await server.db.query('SELECT kind FROM alerts WHERE closed_at IS NULL');
  // No pings are sent in these tests, so a live ride also loses its signal.
  return alerts.map(({ kind }) => kind).filter((kind) => kind !== 'signalLost');
}
