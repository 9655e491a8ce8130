import type { Term } from './likeness.ts';
import { hasDigit, toWords } from './words.ts';

/** Words past these are ignored. They could only narrow what is already one address. */
const MAX_TERMS = 12;

const FLAT = /\b(flat|apartment|apt)\.? *\d\w*/i;

const toTerms = (words: string[]): Term[] =>
  words.map((text, index) => ({ text, isLast: index === words.length - 1 }));

/** The ways to read a search, the most literal first. */
export function readingsOf(typed: string): Term[][] {
  const asTyped = toWords(typed).slice(0, MAX_TERMS);
  const withoutStraySpace = asTyped
    .slice(1)
    .map((word, index) => asTyped.toSpliced(index, 2, `${asTyped[index]}${word}`))
    .filter((words, index) => !/^\d+$/.test(words[index] ?? ''));

  // The map lacks most flats, many postcodes, and every house number of some streets.
  const house = toWords(typed.replace(FLAT, '').replace(/(\d)(\p{Letter}{3})/u, '$1 $2')).slice(
    0,
    MAX_TERMS,
  );
  const number = house.find(hasDigit);
  const withoutPostcode = house.filter((word) => word === number || !hasDigit(word));
  const street = house.filter((word) => !hasDigit(word));

  const readings = [asTyped, ...withoutStraySpace, house, withoutPostcode, street];
  const distinct = new Map(readings.map((words) => [words.join(' '), words]));
  return [...distinct.values()].filter((words) => words.length > 0).map(toTerms);
}
