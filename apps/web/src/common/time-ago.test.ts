import { expect, it } from 'vitest';
import { timeAgo } from './time-ago.ts';

const NOW = new Date('2027-06-15T09:00:00Z');

it.each([
  ['2027-06-15T09:00:05Z', 'just now'],
  ['2027-06-15T08:00:01Z', '59 min ago'],
  ['2027-06-14T23:30:00Z', 'today at 00:30'],
  ['2027-06-14T22:30:00Z', 'Mon 14 Jun at 23:30'],
])('at 10:00 on a London summer day, %s reads "%s"', (at, words) => {
  expect(timeAgo(at, NOW, 'Europe/London')).toBe(words);
});
