import type { Readable } from './query-view.tsx';

/** Two queries as one, for a screen that needs both. */
export function both<A, B>(first: Readable<A>, second: Readable<B>): Readable<[A, B]> {
  const [a, b] = [first.data, second.data];
  return {
    data: a === undefined || b === undefined ? undefined : [a, b],
    error: first.error ?? second.error,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
