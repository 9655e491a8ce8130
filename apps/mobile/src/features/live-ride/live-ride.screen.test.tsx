import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  AREA,
  listOf,
  renderScreen,
  tap,
  UNREACHABLE,
  wait,
} from '../../../../../test/phone/index.ts';
import { at, entry, openLiveRide } from './live-ride.fixtures.ts';
import { LiveRideScreen } from './live-ride.screen.tsx';

const PING = { lat: 52.191, lng: -1.509, at: '2027-03-15T07:00:05.000Z' };
const DRIVERS_SOS = { id: 'sos-1', raisedBy: 'driver-1', status: 'open' };

const carPosition = () => screen.getAllByTestId('marker')[0].props.at;

it.each(['Ari is on the way to school', '6 min', '07:06', 'Sam Okafor', '4.8 (52)', 'AB12 CDE'])(
  'a live ride shows "%s"',
  async (text) => {
    await openLiveRide();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

it("the timeline's latest step shows while the rest is put away", async () => {
  await openLiveRide({ timeline: [entry('arrived', '06:55'), entry('onboard', '06:58')] });

  expect(screen.getByRole('button', { name: /Timeline/, expanded: false })).toHaveTextContent(
    /Picked up · 06:58/,
  );
});

describe('a swipe on the panel', () => {
  const swipeBy = (translationY) =>
    act(async () => fireGestureHandler(getByGestureTestId('panel-swipe'), [{ translationY }]));

  it('upwards opens the timeline', async () => {
    await openLiveRide();

    await swipeBy(-80);

    expect(screen.getByRole('button', { name: /Timeline/ })).toBeExpanded();
  });

  it('downwards puts it away', async () => {
    await openLiveRide();
    await tap(/Timeline/);

    await swipeBy(80);

    expect(screen.getByRole('button', { name: /Timeline/ })).toBeCollapsed();
  });
});

it('a ping moves the car', async () => {
  const { hear } = await openLiveRide();

  await hear('ping', PING);

  expect(carPosition()).toMatchObject({ lat: PING.lat, lng: PING.lng });
});

it('a new ETA changes the minutes', async () => {
  const { hear } = await openLiveRide();

  await hear('eta', { etaAt: at('07:09') });

  expect(screen.getByText('9 min')).toBeOnTheScreen();
});

it('a ping and its ETA leave the rest of the screen undrawn', async () => {
  const { hear } = await openLiveRide();
  const drawn = screen.getByText('Sam Okafor').props;

  await hear('ping', PING);
  await hear('eta', { etaAt: at('07:09') });

  expect(screen.getByText('Sam Okafor').props).toBe(drawn);
});

it('an ETA that has passed reads as one minute', async () => {
  await openLiveRide({ etaAt: at('06:58') });

  expect(screen.getByText('1 min')).toBeOnTheScreen();
});

it('a lost connection keeps the last position, and says how old it is', async () => {
  const { sockets, ride } = await openLiveRide();

  await sockets.goDown();
  await wait(20_000);

  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  expect(screen.getByText('Car last seen 20 s ago.')).toBeOnTheScreen();
  expect(carPosition().lat).toBe(ride.position.lat);
});

it('"Reconnecting…" goes once the server is back', async () => {
  const { sockets } = await openLiveRide();
  await sockets.goDown();

  sockets.comeBack();
  await wait(5000);

  expect(screen.queryByText('Reconnecting…')).toBeNull();
});

it("the driver's lost signal stops the countdown", async () => {
  const { hear } = await openLiveRide();

  await hear('status', { status: 'onboard', signalLost: true });

  expect(screen.getByText('Signal lost')).toBeOnTheScreen();
  expect(screen.getByText('last estimate')).toBeOnTheScreen();
  expect(screen.queryByText('6 min')).toBeNull();
});

describe("the driver's SOS", () => {
  const unresolved = (...events) => ({ [`GET /rides/${ride.id}/sos`]: listOf(...events) });
  let hear, server, ride;

  beforeEach(async () => {
    ({ hear, server, ride } = await openLiveRide());
    server.reply(unresolved(DRIVERS_SOS));
  });

  it('is shown as soon as it is heard', async () => {
    await hear('sos', DRIVERS_SOS);

    expect(screen.getByText('Sam pressed SOS')).toBeOnTheScreen();
  });

  it('is shown on reconnecting, if it was pressed while the phone slept', async () => {
    await hear('status', { status: 'onboard', signalLost: false });

    expect(screen.getByText('Sam pressed SOS')).toBeOnTheScreen();
  });

  it('is no longer shown once it is resolved', async () => {
    await hear('sos', DRIVERS_SOS);
    server.reply(unresolved());

    await hear('sos', { ...DRIVERS_SOS, status: 'resolved' });

    expect(screen.queryByText('Sam pressed SOS')).toBeNull();
  });
});

describe('after the drop-off', () => {
  async function dropOff({ rating = null } = {}) {
    const { hear, changeOnServer, server, ride } = await openLiveRide();
    server.reply({ [`GET /rides/${ride.id}/rating`]: { rating } });
    changeOnServer({ status: 'completed', endedAt: at('07:06') });
    await hear('status', { status: 'completed', signalLost: false });
    await wait();
  }

  it('the car leaves the map', async () => {
    await dropOff();

    expect(screen.queryByLabelText('The car')).toBeNull();
  });

  it('the parent is asked for a rating', async () => {
    await dropOff();

    expect(screen.getByRole('button', { name: 'Rate Sam' })).toBeOnTheScreen();
  });

  it("a parent who has rated the ride isn't asked again", async () => {
    await dropOff({ rating: { stars: 4, comment: null } });

    expect(screen.queryByRole('button', { name: 'Rate Sam' })).toBeNull();
  });
});

it("a distant drop-off shows the driver's reason", async () => {
  await openLiveRide({ status: 'completed', timeline: [entry('completed', '07:00', 'Road shut')] });

  expect(screen.getByText('Sam said: “Road shut”')).toBeOnTheScreen();
});

it.each([
  ['Share', 'ShareRide'],
  ['Chat', 'RideChat'],
  ['Ride details', 'Ride'],
])('"%s" opens %s', async (button, name) => {
  const { currentRoute, ride } = await openLiveRide();

  await tap(button);

  expect(currentRoute()).toEqual({ name, params: { rideId: ride.id } });
});

it('"Call support" dials the support number', async () => {
  const { device } = await openLiveRide();

  await tap('Call support');

  expect(device.call).toHaveBeenCalledWith(AREA.supportPhone);
});

it('one tap tells the driver that the child is running late', async () => {
  const { server, ride, changeOnServer } = await openLiveRide({ status: 'driverArriving' });
  server.reply({
    [`POST /rides/${ride.id}/running-late`]: () => changeOnServer({ runningLateAt: at('07:00') }),
  });

  await tap("Tell Sam we're running late");

  expect(screen.getByText("We've told Sam you're running late.")).toBeOnTheScreen();
});

it.each(['Retry', 'Back', 'SOS', 'Call support'])(
  `a ride that can't be read offers "%s"`,
  async (name) => {
    const api = { 'GET /rides/ride-1': UNREACHABLE };

    await renderScreen(LiveRideScreen, { params: { rideId: 'ride-1' }, api });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);
