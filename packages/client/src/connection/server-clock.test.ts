import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { learnServerTime, restoreClockOffset, serverNow } from './server-clock.ts';

beforeEach(() => {
  vi.useFakeTimers({ now: new Date('2020-01-01T00:00:00Z') });
  learnServerTime('2027-03-15T07:30:00Z', Date.now());
});
afterEach(() => vi.useRealTimers());

it("a phone with a wrong clock runs on from the server's time", () => {
  vi.advanceTimersByTime(5000);

  expect(serverNow()).toEqual(new Date('2027-03-15T07:30:05Z'));
});

it('a slow reply does not set the clock back', () => {
  const sentAtMs = Date.now();
  vi.advanceTimersByTime(8000);

  learnServerTime('2027-03-15T07:30:01Z', sentAtMs);

  expect(serverNow()).toEqual(new Date('2027-03-15T07:30:08Z'));
});

it('a launch with no connection runs on the stored offset', async () => {
  vi.resetModules();
  const relaunched = await import('./server-clock.ts');

  relaunched.restoreClockOffset(90_000);

  expect(relaunched.serverNow()).toEqual(new Date('2020-01-01T00:01:30Z'));
});

it('a stored offset never overrides a reply', () => {
  restoreClockOffset(90_000);

  expect(serverNow()).toEqual(new Date('2027-03-15T07:30:00Z'));
});
