import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { FrameAllowance } from './frame-allowance.ts';

let allowance;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['performance'] });
  allowance = new FrameAllowance();
  for (let frame = 0; frame < 300; frame += 1) allowance.spend();
});

afterEach(() => vi.useRealTimers());

it('the 301st frame waits for the rest of the 10 seconds', () => {
  vi.advanceTimersByTime(4000);

  expect(allowance.spend()).toBe(6000);
});

it('frames are allowed again after 10 seconds', () => {
  vi.advanceTimersByTime(10_000);

  expect(allowance.spend()).toBe(0);
});
