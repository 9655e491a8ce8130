import { expect, it } from 'vitest';
import { findTextProblem, firstName, listNames, TEXT_RULES } from './text-rules.ts';

it.each(["Zoë O'Brien-Łukasz", '李明', '<b>Ari</b>'])('%s is a valid name', (name) => {
  expect(findTextProblem(name, TEXT_RULES.personName)).toBeNull();
});

it('spaces alone do not fill a required field', () => {
  expect(findTextProblem('   ', TEXT_RULES.personName)).toBe('required');
});

it('length counts characters, not UTF-16 units', () => {
  expect(findTextProblem('𠮷'.repeat(300), TEXT_RULES.childNotes)).toBeNull();
});

it('one character past the limit is too long', () => {
  expect(findTextProblem('a'.repeat(301), TEXT_RULES.childNotes)).toBe('tooLong');
});

it.each(['A\u0000ri', 'A\ud800ri'])('%j is unreadable', (name) => {
  expect(findTextProblem(name, TEXT_RULES.personName)).toBe('unreadable');
});

it('a first name ends at the first space', () => {
  expect(firstName('Mary-Jane van Dijk')).toBe('Mary-Jane');
});

it.each([
  [['Ari'], 'Ari'],
  [['Ari', 'Nia'], 'Ari and Nia'],
  [['Ari', 'Nia', 'Noa'], 'Ari, Nia and Noa'],
])('%j is listed as "%s"', (names, listed) => {
  expect(listNames(names)).toBe(listed);
});
