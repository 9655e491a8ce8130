import { randomUUID } from 'node:crypto';
import { addLocalDays } from '@homebell/domain';
import { FIRST_PAGE, type Samples } from './sample.ts';
import { schoolMonth } from './scene/packages.ts';
import type { Scene } from './scene/scene.ts';

const TIMES = {
  amTime: '08:00',
  amArriveBy: '08:30',
  pmTime: '15:30',
  pmArriveBy: '16:00',
  dayTimes: [
    { weekday: 3, amTime: '07:15', amArriveBy: '07:45', pmTime: '16:30', pmArriveBy: '17:00' },
  ],
};

export function packageSamples(scene: Scene): Samples {
  const { parent: as, nextMonday, tuesdayOff } = scene;
  const onMonth = { as, params: [scene.month.id] };
  const order = { ...schoolMonth(scene, scene.sibling, nextMonday), ...TIMES, id: randomUUID() };
  const newTimes = { ...TIMES, fromDate: nextMonday };
  const makeUp = { type: 'schoolAm', date: tuesdayOff.fromDate, time: '10:00', arriveBy: '10:30' };
  const weekOff = {
    id: randomUUID(),
    childIds: [scene.child.id, scene.sibling.id],
    fromDate: addLocalDays(nextMonday, 7),
    toDate: addLocalDays(nextMonday, 11),
    expectedFeeMinor: 0,
  };
  return {
    'POST /packages/quote': { as, body: order },
    'POST /packages': { as, body: order },
    'GET /packages': { as, query: { ...FIRST_PAGE, phase: 'current' } },
    'GET /packages/:id': onMonth,
    'DELETE /packages/:id': { as, params: [scene.unpaidMonth.id] },
    'GET /packages/:id/statement': onMonth,
    'POST /packages/:id/make-up-rides': { ...onMonth, body: { id: randomUUID(), ...makeUp } },
    'POST /packages/:id/times/preview': { ...onMonth, body: newTimes },
    'PUT /packages/:id/times': { ...onMonth, body: newTimes },
    'PUT /packages/:id/renewal': { ...onMonth, body: { renews: false } },
    'POST /packages/:id/renew': { as, params: [scene.unrenewedWeek.id] },
    'GET /packages/:id/cancellation': onMonth,
    'POST /packages/:id/cancel': { ...onMonth, body: { expectedFeeMinor: 0 } },
    'POST /days-off/preview': { as, body: weekOff },
    'POST /days-off': { as, body: weekOff },
    'GET /days-off': { as },
    'DELETE /days-off/:id': { as, params: [tuesdayOff.id] },
  };
}
