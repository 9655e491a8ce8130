import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { fakeTheNetwork, wait } from '../sockets/socket.fixtures.ts';
import { rideChannel } from './ride-channel.ts';
import { sendPings } from './send-pings.ts';
import { trackingApi } from './tracking.api.ts';

const dialled = fakeTheNetwork();

const pingAt = (time) => ({ lat: 52.5, lng: -4.6, at: `2027-03-15T${time}.000Z` });
const PING = pingAt('07:30:10');

/** A ride whose socket is open and has shown one ping. */
async function followRide() {
  const id = crypto.randomUUID();
  const channel = rideChannel({ id });
  const leave = channel.join();
  onTestFinished(leave);
  await wait();
  dialled[0].accept();
  dialled[0].say('ping', PING);
  return { id, channel, leave, socket: dialled[0] };
}

describe("a ride's socket", () => {
  it('is shared by all who follow the ride', async () => {
    const { id, leave } = await followRide();

    onTestFinished(rideChannel({ id }).join());
    leave();
    await wait();

    expect(dialled).toMatchObject([{ readyState: 1 }]);
  });

  it('closes when the last of them leaves', async () => {
    const { leave, socket } = await followRide();

    leave();

    expect(socket.readyState).toBe(3);
  });
});

describe('the position', () => {
  it('stays while the socket reconnects', async () => {
    const { channel, socket } = await followRide();

    socket.close();

    expect(channel.store.getState()).toMatchObject({ connection: 'reconnecting', position: PING });
  });

  it('goes when the ride ends', async () => {
    const { channel, socket } = await followRide();

    socket.say('status', { status: 'completed', signalLost: false });

    expect(channel.store.getState().position).toBeNull();
  });

  it.each([
    ['a newer one', pingAt('07:30:15'), pingAt('07:30:15')],
    ['no older one', pingAt('07:30:05'), PING],
  ])('gives way to %s read over REST while the socket is down', async (_, read, shown) => {
    const { channel, socket } = await followRide();
    socket.close();

    channel.offer({ status: 'onboard', signalLost: false, etaAt: null, position: read });

    expect(channel.store.getState().position).toEqual(shown);
  });
});

describe("a driver's ping", () => {
  beforeEach(() => {
    vi.spyOn(trackingApi, 'postPings').mockResolvedValue();
  });

  it('that the socket acknowledges needs no request', async () => {
    const { id, socket } = await followRide();

    const sending = sendPings(id, [PING]);
    socket.say('ping.ack', { at: PING.at });
    await sending;

    expect(trackingApi.postPings).not.toHaveBeenCalled();
  });

  it("that the socket doesn't acknowledge in 3 seconds goes over HTTP", async () => {
    const { id } = await followRide();

    await Promise.all([sendPings(id, [PING]), wait(3000)]);

    expect(trackingApi.postPings).toHaveBeenCalledWith(id, [PING]);
  });

  it('goes over HTTP at once when the socket is down', async () => {
    const { id, socket } = await followRide();
    socket.close();

    await sendPings(id, [PING]);

    expect(trackingApi.postPings).toHaveBeenCalledWith(id, [PING]);
  });
});
