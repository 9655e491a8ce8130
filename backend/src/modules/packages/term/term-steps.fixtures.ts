import { addMinutes } from 'date-fns';
import { driveTo } from '../../../../../test/harness/driving.ts';
import { pay } from '../../../../../test/harness/orders.ts';
import { bodyOf } from '../../../../../test/harness/people.ts';
import {
  cancelRide,
  moveRide,
  openRidesOf,
  packagesOf,
  takeDaysOff,
} from '../packages.fixtures.ts';
import { dayOf } from './term-model.fixtures.ts';

/** A Monday. */
export const TERM_START = '2027-01-04T00:00:00Z';

export const instantAt = (hour) => addMinutes(TERM_START, hour * 60).toISOString();

const dateAt = (hour) => instantAt(hour).slice(0, 10);
const timeAt = (hour) => instantAt(hour).slice(11, 16);
const choose = (options, pick) => options[pick % options.length];
const hourFor = ({ now }, { days, hour }) => (dayOf(now) + (days % 5)) * 24 + hour;

const serverRideAt = async (parent, { at }) =>
  (await openRidesOf(parent)).find(({ scheduledAt }) => scheduledAt === instantAt(at));

/** Whether a time is allowed isn't the model's business, so it follows the server's answer. */
async function isAccepted(request) {
  const { ok, status, text } = await request;
  if (!ok && status !== 409) throw new Error(text);
  return ok;
}

/** Stops at each noon that has a renewal, as a server that is running would. */
export async function waitUntil({ server, model }, hour) {
  do {
    model.waitUntil(Math.max(model.now, Math.min(hour, model.renewAt)));
    await server.moveClockTo(instantAt(model.now));
  } while (model.now < hour);
}

async function waitForNextSearch(term) {
  const [ride] = term.model.openRides;
  if (ride) await waitUntil(term, ride.at - 0.5);
  return ride;
}

/** Each does one thing to both the server and the model. */
export const TERM_STEPS = {
  async missDrivers(term, { days, hour }) {
    await waitUntil(term, Math.ceil(term.model.now) + (days % 3) * 24 + hour);
  },

  async completeNextRide(term) {
    const ride = await waitForNextSearch(term);
    if (!ride) return;
    await driveTo(term.server, await serverRideAt(term.parent, ride), 'completed');
    ride.state = 'completed';
  },

  async cancelNextRideLate(term) {
    await waitForNextSearch(term);
    await TERM_STEPS.cancel(term, { pick: 0 });
  },

  async cancel({ model, parent }, { pick }) {
    const ride = choose(model.openRides, pick);
    if (!ride) return;
    await cancelRide(parent, await serverRideAt(parent, ride));
    model.cancel(ride);
  },

  async move({ model, parent }, step) {
    const ride = choose(model.openRides, step.pick);
    if (!ride) return;
    const at = hourFor(model, step);
    const request = moveRide(parent, await serverRideAt(parent, ride), dateAt(at), timeAt(at));
    if (await isAccepted(request)) ride.at = at;
  },

  async bookMakeUp({ model, parent }, step) {
    const at = hourFor(model, step);
    const period = model.runningPeriods.findLast(({ start }) => start <= dayOf(at));
    if (!period) return;
    const packages = await packagesOf(parent);
    const { id } = packages.find(({ startDate }) => startDate === dateAt(period.start * 24));
    const type = choose(['schoolAm', 'schoolPm'], step.pick);
    const input = { type, date: dateAt(at), time: timeAt(at) };
    const request = parent.post(`/packages/${id}/make-up-rides`, input);
    if (await isAccepted(request)) period.rides.push({ at, state: 'open' });
  },

  async takeDaysOff(term, { days, pick }) {
    const from = dayOf(term.model.now) + days;
    const to = from + choose([0, 0, 1, 4, 13], pick);
    const { id } = await takeDaysOff(term, dateAt(from * 24), dateAt(to * 24));
    term.model.takeDaysOff({ id, from, to });
  },

  async removeDaysOff({ model, parent }, { pick }) {
    const ahead = model.daysOff.filter(({ to }) => to >= dayOf(model.now));
    const range = choose(ahead, pick);
    if (!range) return;
    await bodyOf(parent.delete(`/days-off/${range.id}`));
    model.removeDaysOff(range);
  },

  changeCard({ server, model, cardOrderId }, { pick }) {
    model.cardWorks = choose([true, false], pick);
    server.payments.flagRenewals(cardOrderId, model.cardWorks);
  },

  async renewNow(term) {
    const { model, parent, bought } = term;
    if (model.offeredStart === undefined) return;
    const { orderId } = await bodyOf(parent.post(`/packages/${bought.id}/renew`));
    await pay(parent, orderId);
    model.buy(model.offeredStart);
    model.cardWorks = true;
    term.cardOrderId = orderId;
    await waitUntil(term, model.now);
  },
};
