import { hasDigit } from './words.ts';

/** One word of a search. The last one may be unfinished. */
export interface Term {
  text: string;
  isLast: boolean;
}

export const LIKENESS = {
  same: 1,
  shortForm: 0.95,
  begun: 0.75,
  typo: 0.5,
  begunWithTypo: 0.35,
  none: 0,
};

const MIN_LETTERS_FOR_TYPO = 3;
const MIN_LETTERS_FOR_UNFINISHED_TYPO = 5;

const SHORT_FORMS = new Map(
  Object.entries({
    av: ['avenue', 'avenida'],
    ave: ['avenue'],
    blvd: ['boulevard'],
    cl: ['close'],
    cres: ['crescent'],
    ct: ['court'],
    ctr: ['centre', 'center'],
    dr: ['drive', 'doctor'],
    gdns: ['gardens'],
    gr: ['grove'],
    hwy: ['highway'],
    ln: ['lane'],
    mt: ['mount'],
    pde: ['parade'],
    pk: ['park'],
    pl: ['place'],
    rd: ['road'],
    sch: ['school'],
    sq: ['square'],
    st: ['street', 'saint'],
    str: ['street', 'strasse'],
    tce: ['terrace'],
    terr: ['terrace'],
  }),
);

/** "Mary" is short for "Mary's" too. */
const isShortFor = (short: string, word: string) =>
  word === `${short}s` || SHORT_FORMS.get(short)?.includes(word);

/** One letter is wrong, missing or extra, or two neighbours are swapped. */
function isOneTypoFrom(typed: string, word: string): boolean {
  if (Math.abs(typed.length - word.length) > 1) return false;
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at += 1;
  const agreeAfter = (inTyped: number, inWord: number) =>
    typed.slice(at + inTyped) === word.slice(at + inWord);
  const isSwap = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return agreeAfter(1, 1) || agreeAfter(0, 1) || agreeAfter(1, 0) || (isSwap && agreeAfter(2, 2));
}

function beginsWithTypo(typed: string, word: string): boolean {
  if (typed.length < MIN_LETTERS_FOR_UNFINISHED_TYPO) return false;
  return [-1, 0, 1].some((extra) => isOneTypoFrom(typed, word.slice(0, typed.length + extra)));
}

/** One typo can't change both of the first two letters. This rules out most words cheaply. */
const beginAlike = (typed: string, word: string) =>
  typed[0] === word[0] || typed[0] === word[1] || typed[1] === word[0] || typed[1] === word[1];

/** How surely a term means a word, from 0 to 1. A number with a typo is another house. */
export function likeness({ text, isLast }: Term, word: string): number {
  if (!beginAlike(text, word)) return LIKENESS.none;
  if (text === word) return LIKENESS.same;
  if (isShortFor(text, word) || isShortFor(word, text)) return LIKENESS.shortForm;
  if (isLast && word.startsWith(text)) return LIKENESS.begun;
  if (text.length < MIN_LETTERS_FOR_TYPO || /^\d/.test(text) || hasDigit(word))
    return LIKENESS.none;
  if (isOneTypoFrom(text, word)) return LIKENESS.typo;
  return isLast && beginsWithTypo(text, word) ? LIKENESS.begunWithTypo : LIKENESS.none;
}
