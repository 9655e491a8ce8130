import { expect, it } from 'vitest';
import { searchWindowFor } from './search-window.ts';

const at = (time) => new Date(`2027-03-15T${time}Z`);

it('a school search runs from 30 to 10 minutes before the pickup', () => {
  expect(searchWindowFor('schoolAm', at('07:30'), at('05:00'))).toEqual({
    searchFrom: at('07:00'),
    searchUntil: at('07:20'),
  });
});

it('a later quick ride gets 10 minutes, from 30 before the pickup', () => {
  expect(searchWindowFor('quick', at('16:00'), at('12:00'))).toEqual({
    searchFrom: at('15:30'),
    searchUntil: at('15:40'),
  });
});

it('a quick ride for now gets 10 minutes from its payment', () => {
  expect(searchWindowFor('quick', at('16:00'), at('16:02'))).toEqual({
    searchFrom: at('16:02'),
    searchUntil: at('16:12'),
  });
});
