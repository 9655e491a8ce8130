import { expect, it } from 'vitest';
import { toE164 } from './phone.ts';

it.each(['07400 123456', '+44 7400 123456', '+44 (0)7400-123456', ' 0044 7400 123456 '])(
  '%s is +447400123456 in Britain',
  (typed) => {
    expect(toE164(typed, 'GB')).toBe('+447400123456');
  },
);

it('too few digits are not a number', () => {
  expect(toE164('0740', 'GB')).toBeNull();
});
