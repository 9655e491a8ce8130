import type { Address } from '@homebell/domain';

export interface Searchable extends Address {
  keywords?: string;
}

/** Letters that Unicode doesn't take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};

const INITIALS = /\b([a-z]\.){2,}/gi;

/** "St Mary’s R.C. Café" gives st, marys, rc, cafe. A word holds nothing but letters and digits. */
export function toWords(text: string): string[] {
  const plain = text
    .replace(/['’‘ʼ`´]s\b/gi, 's')
    .replace(INITIALS, (initials) => `${initials.replaceAll('.', '')} `)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mark}/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replaceAll('&', ' and ');
  return plain.match(/[\p{Letter}\p{Number}]+/gu) ?? [];
}

export const hasDigit = (word: string) => /\d/.test(word);

/** Neighbours run together, so that "highstreet" finds High Street. */
function joinedPairs(words: string[]): string[] {
  return words
    .slice(1)
    .map((word, index) => `${words[index]}${word}`)
    .filter((pair) => !hasDigit(pair));
}

/** The words that find an address. */
export function searchableWords({ label, addressText, keywords = '' }: Searchable) {
  const inLabel = toWords(label);
  return {
    inLabel,
    elsewhere: [...toWords(`${addressText} ${keywords}`), ...joinedPairs(inLabel)],
  };
}
