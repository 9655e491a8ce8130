import { expect, it } from 'vitest';
import { RetryQueue } from './retry-queue.ts';

const unlucky = Array.from({ length: 50 }, (_, index) => ({ id: `ride ${index}` }));

function queueOfFifty() {
  const queue = new RetryQueue();
  queue.add(unlucky);
  return queue;
}

it('rides that found nobody look again 25 at a time', () => {
  expect(queueOfFifty().takeDue(unlucky)).toEqual(unlucky.slice(0, 25));
});

it('a ride that finds nobody again goes to the back', () => {
  const queue = queueOfFifty();
  queue.add(queue.takeDue(unlucky));

  expect(queue.takeDue(unlucky)).toEqual(unlucky.slice(25));
});

it('a new ride never waits behind them', () => {
  const fresh = { id: 'fresh' };

  expect(queueOfFifty().takeDue([...unlucky, fresh])).toContain(fresh);
});
