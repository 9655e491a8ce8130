import { ACCESS_ENDED_CODE, MAX_SHARES_PER_RIDE } from '@homebell/domain';
import { describe, expect, it } from 'vitest';
import { driveOn } from '../../../../test/harness/driving.ts';
import { addParent, bodyOf, itemsOf, refusalOf } from '../../../../test/harness/people.ts';
import { handshakeStatus, openRideSocket } from '../../../../test/harness/sockets.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { rideUnderWay } from '../tracking/tracking.fixtures.ts';
import { ShareLinkEntity } from './share-link.entity.ts';

const server = useTestServer({ now: '2027-03-08T06:00:00Z' });

const sharesOf = (ride) => `/rides/${ride.id}/shares`;
const view = (link) => server.stranger.get(`/shared-rides/${link.token}`);

async function sharedRide() {
  const live = await rideUnderWay(server, 'onboard');
  return { ...live, link: await bodyOf(live.parent.post(sharesOf(live.ride))) };
}

describe('a link', () => {
  it('leads to the share page', async () => {
    const { link } = await sharedRide();

    expect(link.url).toBe(`${server.config.publicUrl}/share/${link.token}`);
  });

  it('can be copied again from the list', async () => {
    const { parent, ride, link } = await sharedRide();

    expect(await itemsOf(parent.get(sharesOf(ride)))).toEqual([link]);
  });

  it('has its token nowhere in the database', async () => {
    const { link } = await sharedRide();

    const stored = await server.db.manager.findOneByOrFail(ShareLinkEntity, { id: link.id });

    expect(JSON.stringify(stored)).not.toContain(link.token);
  });

  it("can't be made for another family's ride", async () => {
    const { ride } = await rideUnderWay(server);
    const other = await addParent(server);

    expect((await refusalOf(other.post(sharesOf(ride)))).status).toBe(404);
  });

  it("can't be made once the ride has ended", async () => {
    const { parent, ride } = await rideUnderWay(server, 'completed');

    expect((await refusalOf(parent.post(sharesOf(ride)))).code).toBe('wrongStatus');
  });

  it("can't be made beyond the twentieth", async () => {
    const { parent, ride } = await rideUnderWay(server);
    for (let made = 0; made < MAX_SHARES_PER_RIDE; made += 1)
      await bodyOf(parent.post(sharesOf(ride)));

    expect((await refusalOf(parent.post(sharesOf(ride)))).code).toBe('tooManyLinks');
  });
});

describe('a viewer', () => {
  it("sees the child's first name, the driver and the journey, and nothing else", async () => {
    const { ride, link } = await sharedRide();
    const [home, school] = ride.stops;

    expect(await bodyOf(view(link))).toEqual({
      id: ride.id,
      status: 'onboard',
      scheduledAt: ride.scheduledAt,
      endedAt: null,
      childFirstName: 'Ari',
      driver: ride.driver,
      stops: [
        { order: 0, kind: 'pickup', lat: home.lat, lng: home.lng, doneAt: home.doneAt },
        { order: 1, kind: 'dropoff', lat: school.lat, lng: school.lng, doneAt: null },
      ],
      position: ride.position,
      etaAt: ride.etaAt,
      signalLost: false,
    });
  });

  it('sees the car move', async () => {
    const { ride, link, road, car } = await sharedRide();
    const socket = await openRideSocket(server, link, ride);

    const ping = await car.moveTo(road.pointAt(50));

    expect(await socket.next('ping')).toEqual(ping);
  });

  it('sees that the ride is over, but no position, until 10 minutes after its end', async () => {
    const { driver, ride, link } = await sharedRide();
    await driveOn(driver, ride, 'completed');

    await server.moveClockBy({ minutes: 9, seconds: 59 });

    expect(await bodyOf(view(link))).toMatchObject({ status: 'completed', position: null });
  });
});

describe.each([
  ['revoked', ({ parent, link }) => bodyOf(parent.delete(`/shares/${link.id}`))],
  [
    '10 minutes past the end of its ride',
    async ({ driver, ride }) => {
      await driveOn(driver, ride, 'completed');
      await server.moveClockBy({ minutes: 10 });
    },
  ],
])('a link that is %s', (_, kill) => {
  it('shows nothing', async () => {
    const shared = await sharedRide();

    await kill(shared);

    expect((await refusalOf(view(shared.link))).status).toBe(404);
  });

  it('closes its open sockets', async () => {
    const shared = await sharedRide();
    const socket = await openRideSocket(server, shared.link, shared.ride);

    await kill(shared);

    expect(await socket.closed).toBe(ACCESS_ENDED_CODE);
  });

  it('opens no new socket', async () => {
    const shared = await sharedRide();

    await kill(shared);

    expect(await handshakeStatus(server, `/ride/${shared.ride.id}`, shared.link.token)).toBe(401);
  });

  it('leaves the list', async () => {
    const shared = await sharedRide();

    await kill(shared);

    expect(await itemsOf(shared.parent.get(sharesOf(shared.ride)))).toEqual([]);
  });
});

describe('revoking', () => {
  it("leaves the ride's other links working", async () => {
    const { parent, ride, link } = await sharedRide();
    const other = await bodyOf(parent.post(sharesOf(ride)));

    await bodyOf(parent.delete(`/shares/${link.id}`));

    expect((await view(other)).status).toBe(200);
  });

  it('is closed to another parent', async () => {
    const { link } = await sharedRide();
    const other = await addParent(server);

    expect((await refusalOf(other.delete(`/shares/${link.id}`))).status).toBe(404);
  });
});
