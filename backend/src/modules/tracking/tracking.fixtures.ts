import { RouteLine } from '@homebell/domain';
import { addSeconds } from 'date-fns';
import { LANDMARKS } from '../../../../dev/town/landmarks.ts';
import { driveTo } from '../../../../test/harness/driving.ts';
import { bookQuickRide, readRide } from '../../../../test/harness/orders.ts';
import { addFamily, addPlace, bodyOf } from '../../../../test/harness/people.ts';
import { PingIntake } from './ping-intake.service.ts';
import { PingEntity } from './ping.entity.ts';

/** A driver's phone on one ride. */
export function carOn(server, driver, ride) {
  const post = (...pings) => driver.post(`/rides/${ride.id}/pings`, { pings });

  /** A ping from this point, once the clock has moved on. No timed work is run. */
  const fixAt = ({ lat, lng }, { seconds = 5, ...readings } = {}) => {
    server.clock.jumpTo(addSeconds(server.clock.now(), seconds));
    return { lat, lng, at: server.clock.now().toISOString(), ...readings };
  };

  /** Sends such a ping, and waits for any new route that it calls for. */
  const moveTo = async (point, options) => {
    const ping = fixAt(point, options);
    await bodyOf(post(ping));
    await server.app.get(PingIntake).drain();
    return ping;
  };
  return { post, fixAt, moveTo };
}

/**
 * A ride from home to school, by way of `via` if given, whose driver sets off from the school.
 * `road` is the way ahead of the car.
 */
export async function rideUnderWay(server, status = 'driverArriving', { via } = {}) {
  const family = await addFamily(server);
  const { parent, home, school } = family;
  const places = via ? [home, await addPlace(parent, via), school] : [home, school];
  const booked = await bookQuickRide(family, { placeIds: places.map(({ id }) => id) });
  const driver = await driveTo(server, booked, status, { from: LANDMARKS.school });

  const points = status === 'onboard' ? places : [school, home];
  const { polyline } = await bodyOf(driver.post('/route', { points }));
  const ride = await readRide(parent, booked);
  return { parent, driver, ride, road: new RouteLine(polyline), car: carOn(server, driver, ride) };
}

export const countPings = (server) => server.db.manager.count(PingEntity);

export const share = ({ parent, ride }) => bodyOf(parent.post(`/rides/${ride.id}/shares`));
