export interface TextRule {
  required: boolean;
  maxLength: number;
}

/** Each text input's rule, for its form and for the server. */
export const TEXT_RULES = {
  personName: { required: true, maxLength: 80 },
  childNotes: { required: false, maxLength: 300 },
  placeLabel: { required: true, maxLength: 120 },
  address: { required: true, maxLength: 240 },
  phone: { required: true, maxLength: 40 },
  reason: { required: true, maxLength: 300 },
  ratingComment: { required: false, maxLength: 500 },
  reference: { required: true, maxLength: 512 },
} satisfies Record<string, TextRule>;

export type TextProblem = 'required' | 'tooLong' | 'unreadable';

/** Control characters other than tabs and line breaks, and halves of surrogate pairs. */
const UNREADABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

export function findTextProblem(typed: string, rule: TextRule): TextProblem | null {
  const text = typed.trim();
  if (rule.required && text === '') return 'required';
  if ([...text].length > rule.maxLength) return 'tooLong';
  return UNREADABLE.test(text) ? 'unreadable' : null;
}

export function firstName(fullName: string): string {
  return fullName.replace(/\s.*/s, '');
}

/** "Ari, Nia and Noa". Phones have no `Intl.ListFormat`. */
export function listNames(names: string[]): string {
  return [...names.slice(0, -2), names.slice(-2).join(' and ')].join(', ');
}
