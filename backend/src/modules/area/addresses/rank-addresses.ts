import type { PublicAddress } from './address-file.ts';
import { likeness, type Term } from './likeness.ts';
import { type Searchable, searchableWords } from './words.ts';

export interface Candidate extends Searchable {
  kind: PublicAddress['kind'] | 'own';
}

/** A perfect match of every term scores 1, and these are measured against that. */
const OUTSIDE_LABEL_WEIGHT = 0.7;
const WHOLE_LABEL_BONUS = 0.3;
const SAME_ORDER_BONUS = 0.15;
const KIND_BONUS = { own: 0.3, school: 0.12, street: 0.06, venue: 0.03, house: 0 };

const mean = (values: number[]) => values.reduce((sum, value) => sum + value / values.length, 0);

function score(terms: Term[], candidate: Candidate): number {
  const { inLabel, elsewhere } = searchableWords(candidate);
  const best = (term: Term, words: string[]) =>
    Math.max(0, ...words.map((word) => likeness(term, word)));
  const matches = terms.map((term) =>
    Math.max(best(term, inLabel), OUTSIDE_LABEL_WEIGHT * best(term, elsewhere)),
  );
  if (matches.includes(0)) return 0;
  const covered = inLabel.map((word) => Math.max(...terms.map((term) => likeness(term, word))));
  const inOrder = terms.map((term, index) => likeness(term, inLabel[index] ?? ''));
  return (
    mean(matches) +
    WHOLE_LABEL_BONUS * mean(covered) +
    SAME_ORDER_BONUS * mean(inOrder) +
    KIND_BONUS[candidate.kind]
  );
}

/** The candidates that match every term, the likeliest first. */
export function rankAddresses(terms: Term[], candidates: Candidate[]): Candidate[] {
  return candidates
    .map((candidate) => ({ candidate, score: score(terms, candidate) }))
    .filter((scored) => scored.score > 0)
    .sort((a, b) => b.score - a.score)
    .map((scored) => scored.candidate);
}
