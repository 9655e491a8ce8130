import { randomUUID } from 'node:crypto';
import { driveTo } from './driving.ts';
import { bookQuickRide } from './orders.ts';
import { addAgent, addFamily, bodyOf } from './people.ts';

/** A quick ride that has reached this status, and everyone around it. */
export async function rideWithSupport(server, status = 'onboard', options) {
  const family = await addFamily(server);
  const ride = await bookQuickRide(family);
  const driver = await driveTo(server, ride, status, options);
  return { ride, driver, parent: family.parent, agent: await addAgent(server) };
}

export const pressSos = (user, details) =>
  bodyOf(user.post('/sos', { id: randomUUID(), ...details }));
