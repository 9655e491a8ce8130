import { expect, it } from 'vitest';
import { cancellationFee } from './cancellation.ts';

const at = (time) => new Date(`2027-03-15T${time}Z`);
const ride = {
  status: 'assigned',
  scheduledAt: at('07:30'),
  promisedAt: at('07:30'),
  fareMinor: 720,
  stops: [{ arrivedAt: null }],
};

it('a ride cancelled exactly 60 minutes ahead is free', () => {
  expect(cancellationFee(ride, at('06:30:00'))).toBe(0);
});

it('a second later it costs a fifth of the fare', () => {
  expect(cancellationFee(ride, at('06:30:01'))).toBe(144);
});

it('an unpaid ride cancels free', () => {
  expect(cancellationFee({ ...ride, status: 'pendingPayment' }, at('07:29'))).toBe(0);
});

it('cancelling is free once the driver is 10 minutes late', () => {
  expect(cancellationFee(ride, at('07:40'))).toBe(0);
});

it('lateness counts from the promised pickup', () => {
  expect(cancellationFee({ ...ride, promisedAt: at('07:35') }, at('07:40'))).toBe(144);
});

it('a driver who came on time and is waiting is not late', () => {
  const waiting = { ...ride, status: 'arrived', stops: [{ arrivedAt: at('07:29').toISOString() }] };

  expect(cancellationFee(waiting, at('07:45'))).toBe(144);
});
