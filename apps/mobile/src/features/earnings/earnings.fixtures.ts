import { toEarningsWeek } from '@homebell/domain';
import { AREA } from '../../../../../test/phone/index.ts';

let earningsMade = 0;

export const anEarning = (changes?) => ({
  rideId: `earned-${++earningsMade}`,
  source: 'fare',
  type: 'schoolAm',
  scheduledAt: '2027-03-15T07:30:00.000Z',
  km: 3.2,
  amountMinor: 576,
  ...changes,
});

export const aWeek = (earnings, monday = '2027-03-15') =>
  toEarningsWeek(earnings, monday, AREA.timeZone);
