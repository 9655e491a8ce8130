import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { LANDMARKS } from '../../../../dev/town/landmarks.ts';
import { driveOn } from '../../../../test/harness/driving.ts';
import { readRide } from '../../../../test/harness/orders.ts';
import { addAgent, bodyOf } from '../../../../test/harness/people.ts';
import { openRideSocket } from '../../../../test/harness/sockets.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { countPings, rideUnderWay, share } from '../tracking/tracking.fixtures.ts';

const server = useTestServer();

describe('watching', () => {
  it('a new connection gets the status, route, position and ETA at once', async () => {
    const { parent, ride, road, car } = await rideUnderWay(server);
    const ping = await car.moveTo(road.pointAt(50));

    const { snapshot } = await openRideSocket(server, parent, ride);

    expect(snapshot).toEqual({
      status: { status: 'driverArriving', signalLost: false },
      route: { polyline: expect.any(String) },
      ping,
      eta: { etaAt: (await readRide(parent, ride)).etaAt },
    });
  });

  it("until its driver sets off, a ride's ETA is the promised pickup", async () => {
    const { parent, ride } = await rideUnderWay(server, 'assigned');

    const { snapshot } = await openRideSocket(server, parent, ride);

    expect(snapshot.eta).toEqual({ etaAt: ride.promisedAt });
  });

  it('an ended ride shows its status and nothing else', async () => {
    const { driver, ride } = await rideUnderWay(server, 'completed');

    const { snapshot } = await openRideSocket(server, driver, ride);

    expect(snapshot).toEqual({ status: { status: 'completed', signalLost: false } });
  });

  it('a pickup brings the new status, route and ETA together', async () => {
    const { parent, driver, ride } = await rideUnderWay(server, 'arrived');
    const socket = await openRideSocket(server, parent, ride);

    const { etaAt } = await driveOn(driver, ride, 'onboard');

    await socket.next('eta');
    expect(socket.frames).toEqual([
      { event: 'status', data: { status: 'onboard', signalLost: false } },
      { event: 'route', data: { polyline: expect.any(String) } },
      { event: 'eta', data: { etaAt } },
    ]);
  });

  it('a detour brings the new route', async () => {
    const { parent, ride, car } = await rideUnderWay(server);
    const socket = await openRideSocket(server, parent, ride);

    await car.moveTo(LANDMARKS.farHome, { seconds: 50 });

    const { snapshot } = await openRideSocket(server, parent, ride);
    expect(await socket.next('route')).toEqual(snapshot.route);
  });

  it('every good ping of a burst arrives, in order, and no wrong one', async () => {
    const { parent, driver, ride, road, car } = await rideUnderWay(server);
    const watching = await openRideSocket(server, parent, ride);
    const driving = await openRideSocket(server, driver, ride);
    const points = [road.pointAt(50), { lat: 0, lng: 0 }, road.pointAt(100), road.pointAt(150)];
    const pings = points.map((point) => car.fixAt(point));

    for (const ping of pings) driving.send('ping', ping);

    await watching.next('ping', ({ at }) => at === pings[3].at);
    expect(watching.heard('ping')).toEqual([pings[0], pings[2], pings[3]]);
  });
});

describe('pinging', () => {
  it('a ping is acknowledged once it is stored', async () => {
    const { driver, ride, road, car } = await rideUnderWay(server);
    const socket = await openRideSocket(server, driver, ride);
    const ping = car.fixAt(road.pointAt(50));

    socket.send('ping', ping);

    expect(await socket.next('ping.ack')).toEqual({ at: ping.at });
    expect(await countPings(server)).toBe(1);
  });

  it.each([
    ['a parent', ({ parent }) => parent],
    ['an agent', () => addAgent(server)],
    ['a viewer', share],
  ])('a ping from %s is refused', async (_, holderOf) => {
    const live = await rideUnderWay(server);
    const socket = await openRideSocket(server, await holderOf(live), live.ride);
    const ping = live.car.fixAt(live.road.pointAt(50));

    socket.send('ping', ping);

    expect(await socket.next('error')).toMatchObject({ status: 403, about: ping.at });
  });

  it('a malformed ping is told what is wrong with it', async () => {
    const { driver, ride, car } = await rideUnderWay(server);
    const socket = await openRideSocket(server, driver, ride);

    socket.send('ping', car.fixAt({ lat: 'north', lng: 0 }));

    expect(await socket.next('error')).toMatchObject({
      status: 400,
      message: 'lat must be a number from -90 to 90.',
    });
  });
});

describe('chat and SOS', () => {
  it("a parent's messages reach the driver in the order they were sent", async () => {
    const { parent, driver, ride } = await rideUnderWay(server);
    const writing = await openRideSocket(server, parent, ride);
    const reading = await openRideSocket(server, driver, ride);
    const texts = ['Hello', 'Ari is at the gate', 'In a red coat'];

    for (const text of texts) writing.send('chat.send', { text });

    await reading.next('chat.message', ({ text }) => text === texts[2]);
    expect(reading.heard('chat.message').map(({ text }) => text)).toEqual(texts);
  });

  it("a viewer can't write in the chat", async () => {
    const live = await rideUnderWay(server);
    const socket = await openRideSocket(server, await share(live), live.ride);

    socket.send('chat.send', { text: 'Hello' });

    expect((await socket.next('error')).status).toBe(403);
  });

  it('a viewer hears neither chat nor SOS', async () => {
    const { parent, driver, ride, road, car } = await rideUnderWay(server);
    const viewing = await openRideSocket(server, await share({ parent, ride }), ride);
    const watching = await openRideSocket(server, parent, ride);

    watching.send('chat.send', { text: 'Hello' });
    await bodyOf(
      driver.post('/sos', { id: randomUUID(), rideId: ride.id, at: server.clock.now() }),
    );

    await Promise.all([watching.next('chat.message'), watching.next('sos')]);
    await car.moveTo(road.pointAt(50));
    await viewing.next('eta');
    expect(viewing.frames.map(({ event }) => event)).toEqual(['ping', 'eta']);
  });

  it("a driver doesn't hear the parent's SOS", async () => {
    const { parent, driver, ride, road, car } = await rideUnderWay(server);
    const driving = await openRideSocket(server, driver, ride);

    await bodyOf(
      parent.post('/sos', { id: randomUUID(), rideId: ride.id, at: server.clock.now() }),
    );

    await car.moveTo(road.pointAt(50));
    await driving.next('eta');
    expect(driving.heard('sos')).toEqual([]);
  });
});
