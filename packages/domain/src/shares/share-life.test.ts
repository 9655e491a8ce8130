import { expect, it } from 'vitest';
import { haveSharesExpired } from './share-life.ts';

const at = (time) => new Date(`2027-03-15T${time}Z`);
const ended = { plannedEndAt: at('07:50:00'), endedAt: at('07:45:00') };

it('a link still works just under 10 minutes after its ride ends', () => {
  expect(haveSharesExpired(ended, at('07:54:59'))).toBe(false);
});

it('a link dies 10 minutes after its ride ends', () => {
  expect(haveSharesExpired(ended, at('07:55:00'))).toBe(true);
});

it('a link outlasts the planned end of a ride that runs late', () => {
  expect(haveSharesExpired({ ...ended, endedAt: null }, at('11:00:00'))).toBe(false);
});
