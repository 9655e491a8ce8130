import { learnServerTime } from '@homebell/client';
import { fakeServer, HOME, NOW, refusal, SCHOOL, wait } from '../../../../../test/phone/index.ts';
import { connectDevice } from '../../app/connect-device.ts';
import { endSession } from '../../common/session/session.ts';
import { useSosOutbox } from '../sos/sos-outbox.ts';
import {
  aDrivenRide,
  northOf,
  phoneAt,
  restartFromStorage,
  rideOnServer,
} from './streaming.fixtures.tsx';
import { reportFixes, startRide, takeStep } from './streaming.ts';

const stepAt = ({ lat, lng }, kind) => ({ kind, lat, lng, at: new Date().toISOString() });
const timesOf = (pings) => pings.map(({ at }) => at.slice(11, 19));

/** Nothing is rendered in this file: it is the phone with no screen mounted. */
function acceptRide() {
  const ride = aDrivenRide('assigned');
  const remote = rideOnServer(ride);
  const server = fakeServer(remote.api);
  const phone = phoneAt(HOME);
  connectDevice(phone);
  learnServerTime(NOW, Date.now());
  return {
    remote,
    server,
    phone,
    route: (end) => `POST /rides/${ride.id}/${end}`,
    start: () => startRide(phone.locationStream, ride.id, stepAt(HOME, 'start')),
    tap: (kind, position = HOME) => takeStep(ride.id, stepAt(position, kind)),
  };
}

async function startDriving() {
  const driving = acceptRide();
  await driving.start();
  return driving;
}

async function pickUpInDeadSpot() {
  const driving = await startDriving();
  driving.remote.hasSignal = false;
  driving.tap('arrive');
  driving.tap('pickUp');
  await driving.phone.moveTo(northOf(HOME, 600));
  await wait(10_000);
  return driving;
}

async function regainSignal(remote) {
  remote.hasSignal = true;
  await wait(5000);
}

describe('pings', () => {
  it('a parked car sends one every 5 seconds', async () => {
    const { remote } = await startDriving();

    await wait(16_000);

    expect(timesOf(remote.pings())).toEqual(['07:00:01', '07:00:05', '07:00:10', '07:00:15']);
  });

  it('those from a dead spot go in order, in one request, when the signal returns', async () => {
    const { remote, server, route } = await startDriving();
    remote.hasSignal = false;
    await wait(11_000);

    await regainSignal(remote);

    const { pings } = server.sent(route('pings')).at(-1);
    expect(timesOf(pings)).toEqual(['07:00:01', '07:00:05', '07:00:10', '07:00:15']);
  });

  it("they carry the server's time when the phone's clock is wrong", async () => {
    const { remote } = await startDriving();
    learnServerTime('2027-03-15T07:09:00.000Z', Date.now());

    await wait(1000);

    expect(timesOf(remote.pings())).toEqual(['07:09:01']);
  });

  it('an hour of fixes that come at once goes as pings in requests of at most 500', async () => {
    const { phone, server, route } = await startDriving();
    const fixes = Array.from({ length: 3600 }, (_, second) => ({
      ...northOf(HOME, second),
      takenAtMs: Date.now() + (second - 3600) * 1000,
    }));

    await reportFixes(phone.locationStream, fixes);

    expect(server.sent(route('pings')).map(({ pings }) => pings.length)).toEqual([500, 220]);
  });

  it('they are kept while the server is too busy for them', async () => {
    const { remote, server, route } = await startDriving();
    server.reply({ [route('pings')]: refusal(503, 'unavailable', 'Send them again.') });
    await wait(1000);

    server.reply(remote.api);
    await wait(4000);

    expect(timesOf(remote.pings())).toEqual(['07:00:01', '07:00:05']);
  });

  it("a request that never ends doesn't silence the phone for good", async () => {
    const { remote, server, route } = await startDriving();
    server.reply({ [route('pings')]: () => new Promise(() => {}) });
    await wait(1000);

    server.reply(remote.api);
    await wait(34_000);

    expect(remote.pings()).toHaveLength(8);
  });
});

describe('steps', () => {
  it('a pickup in a dead spot counts from where and when it was tapped', async () => {
    const { remote } = await pickUpInDeadSpot();

    await regainSignal(remote);

    expect(remote.ride).toMatchObject({ status: 'onboard', stops: [{ doneAt: NOW }, {}] });
  });

  it('they reach the server in order, before the pings that waited with them', async () => {
    const { remote } = await pickUpInDeadSpot();

    await regainSignal(remote);

    const kinds = remote.heard.map(({ kind }) => kind);
    expect(kinds).toEqual(['start', 'arrive', 'pickUp', 'ping', 'ping', 'ping', 'ping']);
  });

  it('nothing that waits is lost when the app is killed', async () => {
    const { remote } = await pickUpInDeadSpot();

    await restartFromStorage();
    await regainSignal(remote);

    expect([remote.ride.status, remote.pings().length]).toEqual(['onboard', 4]);
  });

  it('a pickup is still sent after the step before it was refused', async () => {
    const { remote } = await pickUpInDeadSpot();
    remote.ride = { ...remote.ride, status: 'cancelled' };

    await regainSignal(remote);

    expect(remote.steps().map(({ kind }) => kind)).toEqual(['start', 'arrive', 'pickUp']);
  });

  it("a proxy's error page doesn't count as a refusal", async () => {
    const { remote, server, route } = await pickUpInDeadSpot();
    server.reply({ [route('arrive')]: Object.assign(refusal(404), { error: undefined }) });
    await regainSignal(remote);

    server.reply(remote.api);
    await wait(5000);

    expect(remote.ride.status).toBe('onboard');
  });
});

describe('the stream', () => {
  it('runs from the tap on Start, however slow the reply is', async () => {
    const { phone, server, route, start } = acceptRide();
    server.reply({ [route('start')]: () => new Promise((reply) => setTimeout(reply, 4000)) });

    start();
    await wait(3000);

    expect(phone.isStreaming()).toBe(true);
  });

  it('stops again, having sent nothing, when Start has no signal', async () => {
    const { phone, remote, start } = acceptRide();
    remote.hasSignal = false;

    await expect(start()).rejects.toThrow("We couldn't reach Homebell");
    await regainSignal(remote);

    expect([phone.isStreaming(), remote.heard]).toEqual([false, []]);
  });

  it.each([
    ['is cancelled', (ride) => ({ ...ride, status: 'cancelled' })],
    ['goes to another driver', () => null],
  ])('stops at the next ping when the ride %s', async (_how, end) => {
    const { phone, remote } = await startDriving();

    remote.ride = end(remote.ride);
    await wait(20_000);

    expect([phone.isStreaming(), remote.pings().length]).toEqual([false, 1]);
  });

  it('takes no position after a drop-off in a dead spot', async () => {
    const { remote, tap } = await pickUpInDeadSpot();

    tap('dropOff', SCHOOL);
    await wait(30_000);
    await regainSignal(remote);

    expect(timesOf(remote.pings()).at(-1)).toBe('07:00:10');
  });

  it('stops once a drop-off from a dead spot has been sent', async () => {
    const { phone, remote, tap } = await pickUpInDeadSpot();

    tap('dropOff', SCHOOL);
    await wait(30_000);
    await regainSignal(remote);

    expect([remote.ride.status, phone.isStreaming()]).toEqual(['completed', false]);
  });

  it('stops when the driver is signed out', async () => {
    const { phone } = await startDriving();

    await endSession(phone);
    await wait(1000);

    expect(phone.isStreaming()).toBe(false);
  });
});

it('an SOS that was waiting goes with the next ping', async () => {
  const { server } = await startDriving();
  server.reply({ 'POST /sos': {} });
  useSosOutbox.setState({ unsent: [{ id: 'sos-1' }] });

  await wait(11_000);

  expect(server.sent('POST /sos')).toEqual([{ id: 'sos-1' }]);
});
