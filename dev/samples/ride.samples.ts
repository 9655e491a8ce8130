import { randomUUID } from 'node:crypto';
import { addLocalDays } from '@homebell/domain';
import { FIRST_PAGE, type Samples } from './sample.ts';
import type { Scene } from './scene/scene.ts';

export function rideSamples(scene: Scene): Samples {
  const { parent: as, rides, nextMonday } = scene;
  const places = [scene.home, scene.club, scene.school];
  const placeIds = places.map(({ id }) => id);
  const when = { date: nextMonday, time: '11:00' };
  const order = { id: randomUUID(), childId: scene.child.id, placeIds, when, arriveBy: '11:30' };
  const filter = {
    packageId: scene.month.id,
    childId: scene.child.id,
    from: scene.now,
    to: addLocalDays(nextMonday, 6),
    phase: 'open',
  };
  return {
    'POST /route': {
      as,
      body: { points: places.map(({ lat, lng }) => ({ lat, lng })), heading: 90 },
    },
    'POST /rides/timing': { as, body: { placeIds, ...when, weekdays: [1, 3], mode: 'arriveBy' } },
    'POST /rides/quote': { as, body: order },
    'POST /rides': { as, body: order },
    'GET /rides': { as, query: { ...FIRST_PAGE, ...filter } },
    'GET /rides/:id': { as, params: [rides.onboard.id] },
    'GET /rides/:id/sos': { as, params: [rides.onboard.id] },
    'GET /rides/:id/trail': { as, params: [rides.completed.id] },
    'POST /rides/:id/reschedule': {
      as,
      params: [scene.mondayRide.id],
      body: { ...when, arriveBy: '11:30' },
    },
    'POST /rides/:id/running-late': { as, params: [rides.assigned.id] },
    'GET /rides/:id/cancellation': { as, params: [rides.started.id] },
    'POST /rides/:id/cancel': { as, params: [rides.started.id], body: { expectedFeeMinor: 0 } },
    'POST /rides/:id/rating': {
      as,
      params: [rides.completed.id],
      body: { stars: 4, comment: 'Very kind.' },
    },
    'GET /rides/:id/rating': { as, params: [rides.completed.id] },
    'POST /rides/:id/shares': { as, params: [rides.onboard.id] },
    'GET /rides/:id/shares': { as, params: [rides.onboard.id] },
    'DELETE /shares/:id': { as, params: [scene.share.id] },
  };
}
