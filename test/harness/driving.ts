import { addDriver, bodyOf, itemsOf } from './people.ts';

const METRES_PER_DEGREE_NORTH = 111_195;

export const northOf = ({ lat, lng }, metres) => ({
  lat: lat + metres / METRES_PER_DEGREE_NORTH,
  lng,
});

/** Also moves a driver who is already online. `driveTo` starts a ride from here. */
export async function goOnline(driver, { lat, lng }) {
  await bodyOf(driver.put('/driver/online', { online: true, lat, lng }));
  return Object.assign(driver, { position: { lat, lng } });
}

export const goOffline = (driver) => bodyOf(driver.put('/driver/online', { online: false }));

export const addOnlineDriver = async (server, position, details) =>
  goOnline(await addDriver(server, details), position);

export const offersOf = (driver) => itemsOf(driver.get('/driver/offers'));

/** `step` is the end of the route, such as `pick-up`. It gives the request. */
export const sendStep = (driver, ride, step, { lat, lng }, details) =>
  driver.post(`/rides/${ride.id}/${step}`, { lat, lng, ...details });

function sendNextStep(driver, ride) {
  const stop = ride.stops.find(({ doneAt }) => !doneAt);
  if (!stop) throw new Error(`The ride is already ${ride.status}.`);
  if (ride.status === 'assigned') return sendStep(driver, ride, 'start', driver.position);
  if (ride.status === 'driverArriving') return sendStep(driver, ride, 'arrive', stop);
  if (ride.status === 'arrived') return sendStep(driver, ride, 'pick-up', stop);
  if (stop.kind === 'dropoff') return sendStep(driver, ride, 'drop-off', stop);
  return sendStep(driver, ride, 'stop-done', stop, { stopOrder: stop.order });
}

/** Takes the steps of a ride that the driver has accepted, until it has this status. */
export async function driveOn(driver, { id }, status) {
  let ride = await bodyOf(driver.get(`/rides/${id}`));
  while (ride.status !== status) ride = await bodyOf(sendNextStep(driver, ride));
  return ride;
}

/**
 * Takes a ride whose search is due to `assigned` or any status after it, and gives its driver.
 * That is `driver`, who must be online and first in line, or else a new one at `from`.
 * A new driver goes offline after accepting, so as to take no other ride's offer.
 */
export async function driveTo(server, ride, status, { driver, from = ride.stops[0] } = {}) {
  const chosen = driver ?? (await addOnlineDriver(server, from));
  await server.runDueWork();
  await bodyOf(chosen.post(`/rides/${ride.id}/accept`));
  if (!driver) await goOffline(chosen);
  await driveOn(chosen, ride, status);
  return chosen;
}
