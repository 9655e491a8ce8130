import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LANDMARKS } from '../../../../dev/town/landmarks.ts';
import { addParent, addPlace, itemsOf, refusalOf } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const server = useTestServer();

const searchAs = (parent, q) => parent.get('/places/search').query({ q });

async function labelsFor(q) {
  const matches = await itemsOf(searchAs(await addParent(server), q));
  return matches.map(({ label }) => label);
}

const GRANDMA = { ...LANDMARKS.otherHome, label: "Grandma Renée's", addressText: 'The Old Dairy' };

it.each(Object.values(LANDMARKS))(
  '$label is found with its address and position',
  async (address) => {
    const [first] = await itemsOf(searchAs(await addParent(server), address.label));

    expect(first).toEqual(address);
  },
);

it.each([
  ['letter case', '14 WILLOW crescent', '14 Willow Crescent'],
  ['missing accents', 'cafe zoe', 'Café Zoë Chess Club'],
  ['added accents', 'Wíllow Créscent', 'Willow Crescent'],
  ['word order', 'crescent willow 14', '14 Willow Crescent'],
  ['"St" for "Street"', '3 High St.', '3 High Street'],
  ['"Saint" for "St"', 'saint marys', "St Mary's Academy"],
  ['a curly apostrophe', 'St Mary’s', "St Mary's Academy"],
  ['a wrong letter', '14 Wollow Crescent', '14 Willow Crescent'],
  ['a missing letter', '14 Wilow Crescent', '14 Willow Crescent'],
  ['an extra letter', '14 Willow Cresscent', '14 Willow Crescent'],
  ['swapped letters', 'Hihg Street', 'High Street'],
  ['a missing space', 'highstreet', 'High Street'],
  ['a missing space after the number', '14Willow Crescent', '14 Willow Crescent'],
  ['a stray space', 'lark hill high', 'Larkhill High School'],
  ['a half-typed last word', 'bellford prim', 'Bellford Primary School'],
  ['a typo in a half-typed word', 'rivresi', 'Riverside Swimming Club'],
  ['the district and town', '14 Willow Crescent, Westgate, Bellford', '14 Willow Crescent'],
  ['a postcode that the map lacks', '14 Willow Crescent BF1 2AB', '14 Willow Crescent'],
  ['the country', '14 Willow Crescent, Bellford, United Kingdom', '14 Willow Crescent'],
  ['a house name that the map lacks', 'Rose Cottage, 14 Willow Crescent', '14 Willow Crescent'],
  ['a flat that the map lacks', 'Flat 2, 14 Willow Crescent', '14 Willow Crescent'],
  ['a house number that the map lacks', '999 Willow Crescent', 'Willow Crescent'],
])('search forgives %s', async (_, typed, label) => {
  expect((await labelsFor(typed))[0]).toBe(label);
});

it('a street comes before its houses, and they come in order', async () => {
  const labels = await labelsFor('hazel grove');

  expect(labels.slice(0, 3)).toEqual(['Hazel Grove', '1 Hazel Grove', '2 Hazel Grove']);
});

it('a house number is never taken for a typo', async () => {
  expect(await labelsFor('14 Willow Crescent')).toEqual(['14 Willow Crescent']);
});

it('the street that was typed comes before the same number on a similar one', async () => {
  expect(await labelsFor('9 Copper Street')).toEqual(['Copper Street', '9 Cooper Street']);
});

it("a typo in a street's last word doesn't lead to its neighbours", async () => {
  expect(await labelsFor('3 Cooper Gadrens')).toEqual(['3 Cooper Gardens']);
});

it('an unknown street finds nothing', async () => {
  expect(await labelsFor('Nonesuch Street')).toEqual([]);
});

it('a blank search finds nothing', async () => {
  expect(await labelsFor('  ')).toEqual([]);
});

it("a parent's own place is found as forgivingly", async () => {
  const parent = await addParent(server);
  await addPlace(parent, GRANDMA);

  expect(await itemsOf(searchAs(parent, 'renee granma'))).toEqual([GRANDMA]);
});

it("another family's place is never found", async () => {
  await addPlace(await addParent(server), GRANDMA);

  expect(await labelsFor(GRANDMA.label)).toEqual([]);
});

it('a search gives no more matches than its limit', async () => {
  const parent = await addParent(server);

  expect(await itemsOf(searchAs(parent, 'road').query({ limit: 3 }))).toHaveLength(3);
});

it('a search longer than an address is refused', async () => {
  const refusal = await refusalOf(searchAs(await addParent(server), 'a'.repeat(241)));

  expect(refusal).toMatchObject({ status: 400, message: 'q must be at most 240 characters.' });
});

it('any text can be searched for', async () => {
  const parent = await addParent(server);
  const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme-composite' }));

  const isAnswered = async (q) => (await searchAs(parent, q)).status === 200;

  await fc.assert(fc.asyncProperty(text, isAnswered), { seed: 1, numRuns: 60 });
});
