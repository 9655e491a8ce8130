import { findTextProblem, type TextProblem, type TextRule } from '@homebell/domain';

export const NOT_AN_AMOUNT = 'Enter an amount above zero, in figures.';

/** A form's validator for one of the rules that the server applies too. */
export function obeying(rule: TextRule): (typed: string) => string | null {
  const wording: Record<TextProblem, string> = {
    required: 'Please fill this in.',
    tooLong: `Keep this to ${rule.maxLength} characters or fewer.`,
    unreadable: "This has a character that we can't store. Please type it again.",
  };
  return (typed) => {
    const problem = findTextProblem(typed, rule);
    return problem && wording[problem];
  };
}
