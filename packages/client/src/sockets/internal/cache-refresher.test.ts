import { QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createQueryClient } from '../../queries/query-client.ts';
import { wait } from '../socket.fixtures.ts';
import { CacheRefresher } from './cache-refresher.ts';

const REPLY_MS = 1000;

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** A mounted query whose data is the number of the read that brought it. */
function mountQuery() {
  const queryClient = createQueryClient();
  let reads = 0;
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, REPLY_MS, (reads += 1)));
  const query = new QueryObserver(queryClient, { queryKey: ['rides', 'list'], queryFn });
  onTestFinished(query.subscribe(() => {}));
  return { cache: new CacheRefresher(queryClient), shown: () => query.getCurrentResult().data };
}

it('a burst of changes causes one read', async () => {
  const { cache, shown } = mountQuery();
  await wait(REPLY_MS);

  for (let ride = 0; ride < 40; ride += 1) cache.refresh('rides');
  await wait(10 * REPLY_MS);

  expect(shown()).toBe(2);
});

it("a change during a screen's first read isn't missed", async () => {
  const { cache, shown } = mountQuery();

  cache.refresh('rides');
  await wait(10 * REPLY_MS);

  expect(shown()).toBe(2);
});
