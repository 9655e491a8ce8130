import type { Term } from './likeness.ts';
import { hasDigit, toWords } from './words.ts';

/** Words past these are ignored. They could only narrow what is already one address. */
const MAX_TERMS = 12;
const MIN_WORDS_OF_CUT_ADDRESS = 3;

const FLAT = /\b(flat|apartment|apt)\.? *\d\w*/i;
const NUMBER_AGAINST_STREET = /(\d)(\p{Letter}{3})/u;

const wordsOf = (typed: string) => toWords(typed).slice(0, MAX_TERMS);

const toTerms = (words: string[]): Term[] =>
  words.map((text, index) => ({ text, isLast: index === words.length - 1 }));

/** Two numbers are never joined, since that would make another house. */
const withoutStraySpace = (words: string[]) =>
  words
    .slice(1)
    .map((word, index) => words.toSpliced(index, 2, `${words[index]}${word}`))
    .filter((joined, index) => !/^\d+$/.test(joined[index] ?? ''));

/** An address may end in a county or country, which the map's addresses leave out. */
function withShorterEndings(words: string[]): string[][] {
  const cut = [-1, -2, -3].map((end) => words.slice(0, end));
  return [words, ...cut.filter(({ length }) => length >= MIN_WORDS_OF_CUT_ADDRESS)];
}

/** The ways to read a search, the most literal first. */
export function readingsOf(typed: string): Term[][] {
  const asTyped = wordsOf(typed);

  // The map lacks most flats, many postcodes, and every house number of some streets.
  const house = wordsOf(typed.replace(FLAT, '').replace(NUMBER_AGAINST_STREET, '$1 $2'));
  const number = house.find(hasDigit);
  const withoutPostcode = house.filter((word) => word === number || !hasDigit(word));
  const street = house.filter((word) => !hasDigit(word));

  const readings = [
    asTyped,
    ...withoutStraySpace(asTyped),
    house,
    ...withShorterEndings(withoutPostcode),
    ...withShorterEndings(street),
  ];
  const distinct = new Map(readings.map((words) => [words.join(' '), words]));
  return [...distinct.values()].filter((words) => words.length > 0).map(toTerms);
}
