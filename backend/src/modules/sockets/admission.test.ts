import { ACCESS_ENDED_CODE, SOCKET_PROTOCOL } from '@homebell/domain';
import { describe, expect, it, vi } from 'vitest';
import { giveVerdict } from '../../../../test/harness/onboarding.ts';
import { addAgent, addDriver, addParent, bodyOf } from '../../../../test/harness/people.ts';
import {
  handshakeStatus,
  openAccountSocket,
  openRideSocket,
} from '../../../../test/harness/sockets.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { Sessions } from '../accounts/sessions.service.ts';
import { rideUnderWay, share } from '../tracking/tracking.fixtures.ts';

const server = useTestServer();

const signOut = (user) => bodyOf(user.post('/auth/sign-out'));

const suspend = async (driver) => giveVerdict(await addAgent(server), driver, 'suspend');

describe('the handshake', () => {
  it.each([
    ['its parent', 101, ({ parent }) => parent],
    ['its driver', 101, ({ driver }) => driver],
    ['an agent', 101, () => addAgent(server)],
    ['its share link', 101, share],
    ['no token', 401, () => ({})],
    ['a made-up token', 401, () => ({ token: 'made-up' })],
    ['another parent', 404, () => addParent(server)],
    ['another driver', 404, () => addDriver(server)],
    ["another ride's share link", 404, async () => share(await rideUnderWay(server))],
  ])("a ride's socket answers %s with %i", async (_, status, holderOf) => {
    const live = await rideUnderWay(server);
    const { token } = await holderOf(live);

    expect(await handshakeStatus(server, `/ride/${live.ride.id}`, token)).toBe(status);
  });

  it("a share link doesn't open an account's socket", async () => {
    const { token } = await share(await rideUnderWay(server));

    expect(await handshakeStatus(server, '/account', token)).toBe(401);
  });

  it.each(['/', '/ride/', '/ride/7', '/account/more'])('%s is no socket', async (path) => {
    const { token } = await addParent(server);

    expect(await handshakeStatus(server, path, token)).toBe(404);
  });

  it('the answer names the protocol, never the token', async () => {
    const { socket } = await openAccountSocket(server, await addParent(server));

    expect(socket.protocol).toBe(SOCKET_PROTOCOL);
  });

  it('a sign-in that ends during the handshake is refused', async () => {
    const parent = await addParent(server);
    const sessions = server.app.get(Sessions);
    const foundInTime = await sessions.find(parent.token);
    const earlier = await openAccountSocket(server, parent);
    await signOut(parent);
    await earlier.closed;
    vi.spyOn(sessions, 'find').mockResolvedValue(foundInTime);

    expect(await handshakeStatus(server, '/account', parent.token)).toBe(401);
  });
});

describe('an open socket', () => {
  it('closes when its user signs out', async () => {
    const { parent, ride } = await rideUnderWay(server);
    const socket = await openRideSocket(server, parent, ride);

    await signOut(parent);

    expect(await socket.closed).toBe(ACCESS_ENDED_CODE);
  });

  it('closes when its driver hands the ride back', async () => {
    const { driver, ride } = await rideUnderWay(server);
    const socket = await openRideSocket(server, driver, ride);

    await bodyOf(driver.post(`/rides/${ride.id}/hand-back`));

    expect(await socket.closed).toBe(ACCESS_ENDED_CODE);
  });

  it('closes when its driver is suspended before the pickup', async () => {
    const { driver, ride } = await rideUnderWay(server);
    const socket = await openRideSocket(server, driver, ride);

    await suspend(driver);

    expect(await socket.closed).toBe(ACCESS_ENDED_CODE);
  });

  it('goes on taking pings from a suspended driver who has the child aboard', async () => {
    const { driver, ride, road, car } = await rideUnderWay(server, 'onboard');
    const socket = await openRideSocket(server, driver, ride);
    await suspend(driver);
    const ping = car.fixAt(road.pointAt(50));

    socket.send('ping', ping);

    expect(await socket.next('ping.ack')).toEqual({ at: ping.at });
  });
});
