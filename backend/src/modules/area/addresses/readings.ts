import type { Address } from '@homebell/domain';
import { LIKENESS, likeness, type Term } from './likeness.ts';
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
const shorterEndings = (words: string[]) => [-1, -2, -3].map((end) => words.slice(0, end));

const isLongEnough = (words: string[]) => words.length >= MIN_WORDS_OF_CUT_ADDRESS;

/** The ways to read a search, the most literal first. */
export function readingsOf(typed: string): Term[][] {
  const asTyped = wordsOf(typed);

  // The map lacks most flats and house names, and many postcodes.
  const house = wordsOf(typed.replace(FLAT, '').replace(NUMBER_AGAINST_STREET, '$1 $2'));
  const number = house.find(hasDigit);
  const withoutPostcode = house.filter((word) => word === number || !hasDigit(word));
  const fromNumber = withoutPostcode.slice(withoutPostcode.findIndex(hasDigit));

  const readings = [
    asTyped,
    ...withoutStraySpace(asTyped),
    house,
    withoutPostcode,
    ...[fromNumber, ...shorterEndings(withoutPostcode)].filter(isLongEnough),
  ];
  const distinct = new Map(readings.map((words) => [words.join(' '), words]));
  return [...distinct.values()].filter((words) => words.length > 0).map(toTerms);
}

export const withoutNumbers = (typed: string) =>
  wordsOf(typed.replace(FLAT, ''))
    .filter((word) => !hasDigit(word))
    .join(' ');

/** Whether the search holds every word of the address's label, with no typo. */
export function spellsOut(typed: string, { label }: Address): boolean {
  const terms = toTerms(wordsOf(typed));
  return toWords(label).every((word) => terms.some((term) => likeness(term, word) > LIKENESS.typo));
}
