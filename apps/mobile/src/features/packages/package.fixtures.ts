import { stopsThrough } from '@homebell/domain';
import { aChild, aRide, HOME, listOf, SCHOOL, tap } from '../../../../../test/phone/index.ts';
import { shiftTime } from '../../common/time/wall-clock.ts';

/** Ari's package for Monday, Wednesday and Friday of this week, with every ride still booked. */
export const aPackage = (changes?) => ({
  id: 'package-1',
  seriesId: 'series-1',
  parentId: 'parent-1',
  childId: 'child-1',
  homePlaceId: HOME.id,
  schoolPlaceId: SCHOOL.id,
  orderId: 'order-1',
  status: 'active',
  period: 'weekly',
  startDate: '2027-03-15',
  endDate: '2027-03-21',
  weekdays: [1, 3, 5],
  amTime: '07:30',
  pmTime: '15:00',
  dayTimes: [],
  timetable: [{ fromDate: '2027-03-15', amTime: '07:30', pmTime: '15:00' }],
  ridesTotal: 6,
  ridesUsed: 0,
  ridesBooked: 6,
  credits: 0,
  km: 3.2,
  fareMinor: 720,
  priceMinor: 4320,
  refundedMinor: 0,
  currency: 'GBP',
  isLatest: true,
  renews: true,
  nextRenewal: {
    startDate: '2027-03-22',
    endDate: '2027-03-28',
    chargeAt: '2027-03-19T12:00:00.000Z',
    priceMinor: 4320,
  },
  renewalProblem: null,
  ...changes,
});

/** One of Ari's rides, which takes 15 minutes: to school before noon, and home after it. */
export function rideOn(date, time, changes?) {
  const isMorning = time < '12:00';
  return aRide({
    type: isMorning ? 'schoolAm' : 'schoolPm',
    stops: stopsThrough(isMorning ? [HOME, SCHOOL] : [SCHOOL, HOME]),
    scheduledAt: `${date}T${time}:00.000Z`,
    plannedEndAt: `${date}T${shiftTime(time, 15)}:00.000Z`,
    ...changes,
  });
}

export const aCost = (changes?) => ({
  feeMinor: 0,
  refundMinor: 0,
  credits: 0,
  strandsChild: false,
  hasChildAboard: false,
  rides: [],
  ...changes,
});

/** A ride takes 15 minutes, and the pickup proposed for an arrival is 20 minutes before it. */
function timing({ body: { mode, time } }) {
  const pickupTime = mode === 'arriveBy' ? shiftTime(time, -20) : time;
  return { pickupTime, dropOffTime: shiftTime(pickupTime, 15) };
}

/** The replies for Ari's family, which has this one package. */
export const familyApi = (bought = aPackage()) => ({
  'GET /children': listOf(aChild({ schoolPlaceId: SCHOOL.id })),
  'GET /places': listOf(HOME, SCHOOL),
  'GET /packages': listOf(bought),
  'GET /packages/package-1': bought,
  'GET /rides': listOf(),
  'GET /days-off': listOf(),
  'POST /rides/timing': timing,
});

export const NOA = aChild({ id: 'child-2', name: 'Noa', colorIndex: 1 });

/** Taps a date or a time, and answers its picker. */
export async function pick(device, name, value, role = 'button') {
  device.pickers[value.includes(':') ? 'time' : 'date'].mockResolvedValueOnce(value);
  await tap(name, role);
}
