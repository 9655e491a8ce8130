import { encodePolyline, metresBetween } from '@homebell/domain';
import { screen } from '@testing-library/react-native';
import { HOME, tap, UNREACHABLE, wait } from '../../../../../test/phone/index.ts';
import { northOf } from '../streaming/streaming.fixtures.tsx';
import { openDriverRide } from './driver-ride.fixtures.ts';

const START = northOf(HOME, 1000);
const ANOTHER_STREET = { ...START, lng: START.lng + 0.003 };

/** A straight road with one turn, 400 m along it. */
function straightRoute({ body: { points } }) {
  const turns = [
    { kind: 'depart', instruction: 'Drive south.', atMetres: 0 },
    { kind: 'left', instruction: 'Turn left onto Mill Lane.', atMetres: 400 },
    { kind: 'arrive', instruction: 'You have arrived.', atMetres: metresBetween(...points) },
  ];
  return { km: 1, seconds: 120, polyline: encodePolyline(points), turns };
}

async function openGuided(status, at) {
  const app = await openDriverRide(status, { at, api: { 'POST /route': straightRoute } });
  await wait();
  const startsFromCar = () =>
    app.server
      .sent('POST /route')
      .filter(({ heading }) => heading !== undefined)
      .map(({ points }) => points[0]);
  return { ...app, startsFromCar };
}

function expectGuide(distance, words) {
  expect(screen.getByText(distance)).toBeOnTheScreen();
  expect(screen.getByText(words)).toBeOnTheScreen();
}

it('the distance to the next turn falls as the car nears it', async () => {
  const { device } = await openGuided('driverArriving', START);

  await device.moveTo(northOf(START, -250));

  expectGuide('150 m', 'Turn left onto Mill Lane.');
});

it('after the last turn it counts down to the stop, by name', async () => {
  const { device } = await openGuided('driverArriving', START);

  await device.moveTo(northOf(HOME, 300));

  expectGuide('300 m', 'Arrive at Home');
});

it('a car that keeps to its route asks for no other', async () => {
  const { device, startsFromCar } = await openGuided('driverArriving', START);

  await device.moveTo(northOf(START, -250));
  await wait(15_000);

  expect(startsFromCar()).toEqual([START]);
});

it('a car that leaves its route gets one new route, from where it is', async () => {
  const { device, startsFromCar } = await openGuided('driverArriving', START);
  await wait(10_000);

  await device.moveTo(ANOTHER_STREET);
  await wait(15_000);

  expect(startsFromCar()).toEqual([START, ANOTHER_STREET]);
});

it('off the route with no signal, it points to the stop and names no turn', async () => {
  const { device, server } = await openGuided('driverArriving', START);
  server.reply({ 'POST /route': UNREACHABLE });
  await wait(10_000);

  await device.moveTo(ANOTHER_STREET);

  expectGuide('1.0 km', 'Head for Home');
});

it('a pickup with no signal still leaves with directions', async () => {
  const { remote, server } = await openGuided('arrived', HOME);
  remote.hasSignal = false;
  server.reply({ 'POST /route': UNREACHABLE });

  await tap('Child picked up');
  await tap('This is Ari');

  expectGuide('400 m', 'Turn left onto Mill Lane.');
});
