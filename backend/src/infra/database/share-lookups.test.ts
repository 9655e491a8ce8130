import { expect, it, vi } from 'vitest';
import { shareLookups } from './share-lookups.ts';

const ROWS = new Map(Object.entries({ a: 1, b: 2 }));

it('look-ups made together share one query, and each gets its own row', async () => {
  const findAll = vi.fn().mockResolvedValue(ROWS);

  const rows = await Promise.all(['b', 'missing', 'a'].map(shareLookups(findAll)));

  expect(rows).toEqual([2, null, 1]);
  expect(findAll.mock.calls).toEqual([[['b', 'missing', 'a']]]);
});

it('a later look-up sees that its row has gone', async () => {
  const find = shareLookups(vi.fn().mockResolvedValueOnce(ROWS).mockResolvedValue(new Map()));
  await find('a');

  expect(await find('a')).toBeNull();
});

it("a failed query doesn't fail the next look-up", async () => {
  const find = shareLookups(vi.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(ROWS));
  await find('a').catch(() => {});

  expect(await find('a')).toBe(1);
});
