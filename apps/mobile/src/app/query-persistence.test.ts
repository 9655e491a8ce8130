import { serializeNewest } from './query-persistence.ts';

const reply = (name, dataUpdatedAt, characters) => ({
  queryKey: [name],
  state: { dataUpdatedAt, data: 'x'.repeat(characters) },
});

it('a cache too large to store loses its oldest replies, but never the profile', () => {
  const queries = [
    reply('profile', 1, 300_000),
    reply('old', 2, 400_000),
    reply('new', 3, 400_000),
  ];

  const stored = JSON.parse(serializeNewest({ clientState: { queries } }));

  expect(stored.clientState.queries.map(({ queryKey }) => queryKey[0])).toEqual(['profile', 'new']);
});
