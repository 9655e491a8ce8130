// The rules for credits and money, written a second time with none of the product's code.
// Time is in hours from the term's first midnight. Rides start on the hour and end within it.

const LEG_HOURS = [8, 15];
const NOON = 12;

export const dayOf = (hour) => Math.floor(hour / 24);

const covers = ({ from, to }, hour) => dayOf(hour) >= from && dayOf(hour) <= to;
const count = ({ rides }, ...states) => rides.filter(({ state }) => states.includes(state)).length;
const creditsOf = (period) => period.total - count(period, 'open', 'completed', 'late');

export class TermModel {
  now = 0;
  periods = [];
  daysOff = [];
  cardWorks = true;
  isDeclined = false;

  constructor({ periodDays, weekdays, fare }) {
    Object.assign(this, { periodDays, weekdays, fare, nextStart: 0 });
    this.buy(0);
  }

  get openRides() {
    const rides = this.periods.flatMap((period) => period.rides);
    return rides.filter(({ state }) => state === 'open').sort((one, other) => one.at - other.at);
  }

  get runningPeriods() {
    return this.periods.filter((period) => !period.hasEnded);
  }

  /** Paid, less refunded. */
  get netPaid() {
    const costOf = (period) =>
      period.hasEnded
        ? count(period, 'completed') * this.fare + count(period, 'late') * Math.round(this.fare / 5)
        : period.total * this.fare;
    return this.periods.reduce((sum, period) => sum + costOf(period), 0);
  }

  get counts() {
    return this.periods.map((period) => ({
      ridesTotal: period.total,
      ridesUsed: count(period, 'completed', 'late'),
      ridesBooked: count(period, 'open'),
      credits: creditsOf(period),
    }));
  }

  /** The start of the period that "Renew now" would buy. */
  get offeredStart() {
    const starts = (steps) => steps.map((step) => this.nextStart + step * this.periodDays);
    const isUnbought = (start) => start > 0 && !this.periods.some((one) => one.start === start);
    return starts(this.isDeclined ? [...Array(20).keys()] : [-2, -1])
      .filter(isUnbought)
      .find((start) => this.hasSchoolDay(start));
  }

  isOff(hour) {
    return this.daysOff.some((range) => covers(range, hour));
  }

  canBook(at) {
    return at - this.now >= 0.5 && !this.openRides.some((ride) => ride.at === at);
  }

  legsFrom(start) {
    return Array.from({ length: this.periodDays }, (_, day) => start + day)
      .filter((day) => this.weekdays.includes((day % 7) + 1))
      .flatMap((day) => LEG_HOURS.map((hour) => day * 24 + hour));
  }

  hasSchoolDay(start) {
    return this.legsFrom(start).some((at) => !this.isOff(at) && at - this.now >= 0.5);
  }

  moveOnFrom(start) {
    this.nextStart = start + this.periodDays;
    this.renewAt = (this.nextStart - 3) * 24 + NOON;
    this.isDeclined = false;
  }

  buy(start) {
    const legs = this.legsFrom(start);
    const lost = legs.filter((at) => this.isOff(at)).map((at) => ({ at, state: 'credit' }));
    const booked = legs.filter((at) => !this.isOff(at) && this.canBook(at));
    const rides = booked.map((at) => ({ at, state: 'open' }));
    this.periods.push({ start, total: legs.length, rides, lost });
    this.periods.sort((one, other) => one.start - other.start);
    if (start >= this.nextStart) this.moveOnFrom(start);
  }

  renew() {
    if (!this.hasSchoolDay(this.nextStart)) return this.moveOnFrom(this.nextStart);
    if (this.cardWorks) return this.buy(this.nextStart);
    const nextNoon = (dayOf(this.now - NOON) + 1) * 24 + NOON;
    this.renewAt = dayOf(nextNoon) < this.nextStart ? nextNoon : Infinity;
    this.isDeclined = true;
  }

  /** No driver is online unless a step brings one. */
  waitUntil(hour) {
    this.now = hour;
    for (const ride of this.openRides) if (ride.at <= hour) ride.state = 'credit';
    for (const period of this.periods) {
      period.hasEnded ||= dayOf(hour) >= period.start + this.periodDays;
    }
    while (this.renewAt <= hour) this.renew();
  }

  cancel(ride) {
    ride.state = ride.at - this.now >= 1 ? 'credit' : 'late';
  }

  takeDaysOff(range) {
    this.daysOff.push(range);
    for (const period of this.runningPeriods) {
      const lost = period.rides.filter(({ state, at }) => state === 'open' && covers(range, at));
      for (const ride of lost) this.cancel(ride);
      period.lost.push(...lost);
    }
    const isStalledAhead = this.isDeclined && this.nextStart > dayOf(this.now);
    if (isStalledAhead && !this.hasSchoolDay(this.nextStart)) this.moveOnFrom(this.nextStart);
  }

  removeDaysOff(range) {
    this.daysOff = this.daysOff.filter(({ id }) => id !== range.id);
    const isLate = ({ state }) => Number(state === 'late');
    for (const period of this.runningPeriods) {
      const back = period.lost
        .filter(({ at }) => covers(range, at) && !this.isOff(at))
        .sort((one, other) => isLate(one) - isLate(other) || one.at - other.at);
      for (const leg of back) {
        if (creditsOf(period) === 0 || !this.canBook(leg.at)) continue;
        period.rides.push({ at: leg.at, state: 'open' });
        period.lost = period.lost.filter((other) => other !== leg);
      }
    }
  }

  cancelSeries() {
    for (const ride of this.openRides) this.cancel(ride);
    for (const period of this.periods) period.hasEnded = true;
    this.renewAt = Infinity;
  }
}
