import { expect, it } from 'vitest';
import { parsePing, parsePingBatch } from './parse-ping.ts';

const PING = { lat: 52.5, lng: -4.6, at: '2027-03-08T07:30:05.000Z' };

it('a time in another zone is turned into UTC', () => {
  expect(parsePing({ ...PING, at: '2027-03-08T13:00:05+05:30' })).toEqual(PING);
});

it.each([null, -1, Infinity])('a reading of %s is left out', (odd) => {
  expect(parsePing({ ...PING, heading: odd, speedKph: odd, accuracyM: odd })).toEqual(PING);
});

it('an unknown field is dropped, so that it never reaches a watcher', () => {
  expect(parsePing({ ...PING, note: 'Hello' })).toEqual(PING);
});

it.each([
  [{ lat: 90.1 }, 'lat must be a number from -90 to 90.'],
  [{ lng: '4' }, 'lng must be a number from -180 to 180.'],
  [{ at: '2027-03-08T07:30:05' }, 'at must be an instant like 2027-03-15T07:30:00Z.'],
  [{ at: '0000-01-01T00:00:00Z' }, 'at must be an instant like 2027-03-15T07:30:00Z.'],
  [{ at: '2027-02-30T07:30:05Z' }, 'at must be an instant like 2027-03-15T07:30:00Z.'],
  [{ at: '2027-03-08T25:30:05Z' }, 'at must be an instant like 2027-03-15T07:30:00Z.'],
  [{ heading: 'west' }, 'heading must be a number.'],
])('a ping with %o is refused', (fault, message) => {
  expect(() => parsePing({ ...PING, ...fault })).toThrow(message);
});

it.each([
  ['no body', undefined],
  ['no pings', { pings: [] }],
  ['501 pings', { pings: Array(501).fill(PING) }],
])('a request with %s is refused', (_, body) => {
  expect(() => parsePingBatch(body)).toThrow('pings must be a list of 1 to 500 pings.');
});
