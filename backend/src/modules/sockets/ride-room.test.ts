import { expect, it, vi } from 'vitest';
import { RideRoom } from './ride-room.ts';

const pingAt = (second) => ({ lat: 52.5, lng: -4.6, at: `2027-03-08T07:30:${second}.000Z` });
const snapshotAt = (second) => ({ status: 'onboard', driverId: 'sam', position: pingAt(second) });

function join(room, member) {
  const peer = { pass: { member }, send: vi.fn(), endAccess: vi.fn() };
  room.join(peer);
  return peer;
}

/** The pings that a viewer gets when a move is heard while the snapshot of 07:30:10 is being read. */
function pingsShownWith(position) {
  const room = new RideRoom();
  const viewer = join(room, null);
  room.expectSnapshot();
  room.move({ position, etaAt: null });
  room.show(snapshotAt(10));
  const frames = viewer.send.mock.calls.flat();
  return frames.filter(({ event }) => event === 'ping').map(({ data }) => data);
}

it("a slow snapshot doesn't pull the car back from a newer move", () => {
  expect(pingsShownWith(pingAt(15))).toEqual([pingAt(10), pingAt(15)]);
});

it("a move that the snapshot already holds isn't sent twice", () => {
  expect(pingsShownWith(pingAt(10))).toEqual([pingAt(10)]);
});

it("a new driver isn't turned away by a snapshot from before they joined", () => {
  const room = new RideRoom();
  room.expectSnapshot();
  const newDriver = join(room, { id: 'lena', role: 'driver' });

  room.show(snapshotAt(10));

  expect(newDriver.endAccess).not.toHaveBeenCalled();
});
