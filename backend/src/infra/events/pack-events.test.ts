import { expect, it } from 'vitest';
import { packEvents, unpackEvents } from './pack-events.ts';

const payloads = Array.from({ length: 500 }, (_, index) => ({
  index,
  text: 'é'.repeat(index % 90),
}));

it('events come out as they went in, in order', () => {
  const unpacked = packEvents('toUser', payloads).flatMap((message) =>
    unpackEvents(message).slice(1),
  );

  expect(unpacked).toEqual(payloads);
});

it('every message is under the 8,000 bytes that PostgreSQL carries', () => {
  const sizes = packEvents('toUser', payloads).map((message) => Buffer.byteLength(message));

  expect(Math.max(...sizes)).toBeLessThan(8000);
});
