import { fakeSockets } from '../../../../../test/phone/fake-sockets.ts';
import {
  aDriverCard,
  aRide,
  HOME,
  NOW,
  renderScreen,
  wait,
} from '../../../../../test/phone/index.ts';
import { LiveRideScreen } from './live-ride.screen.tsx';

export const at = (time) => `2027-03-15T${time}:00.000Z`;

export const entry = (status, time, note = null) => ({ status, by: 'driver', at: at(time), note });

let ridesMade = 0;

/** Ari is in Sam's car, six minutes from school. What a ride's socket said outlives a test, so each has a new id. */
export const aLiveRide = (changes?) =>
  aRide({
    id: `live-${++ridesMade}`,
    status: 'onboard',
    driverId: 'driver-1',
    driver: aDriverCard(),
    promisedAt: at('07:30'),
    etaAt: at('07:06'),
    position: { lat: HOME.lat, lng: HOME.lng, at: NOW },
    ...changes,
  });

export async function openLiveRide(changes?, options?) {
  const ride = aLiveRide(changes);
  const sockets = fakeSockets();
  const read = `GET /rides/${ride.id}`;
  const params = { rideId: ride.id };
  const app = await renderScreen(LiveRideScreen, { params, api: { [read]: ride }, ...options });
  await wait();

  return {
    ...app,
    ride,
    sockets,
    hear: (event, data) => sockets.send(`/ride/${ride.id}`, event, data),
    changeOnServer: (later) => app.server.reply({ [read]: { ...ride, ...later } }),
  };
}
