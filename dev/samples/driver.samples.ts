import type { Samples } from './sample.ts';
import type { DrivenRide } from './scene/rides.ts';
import type { Scene } from './scene/scene.ts';

const DETAILS = {
  licenceNo: 'MARSH 807156 ZM9IJ',
  licenceExpiry: '2099-07-14',
  make: 'Skoda',
  model: 'Octavia',
  plate: 'AB12 CDE',
  seats: 4,
  registration: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

const byDriverOf = (ride: DrivenRide, body?: object) => ({
  as: ride.driver,
  params: [ride.id],
  body,
});

export function driverSamples({ driver: as, applicant, rides, home, photo, now }: Scene): Samples {
  const position = { lat: home.lat, lng: home.lng };
  const tap = { ...position, at: now };
  const ping = { ...tap, heading: 90, speedKph: 28, accuracyM: 8 };
  return {
    'GET /driver': { as },
    'GET /driver/documents': { as },
    'PUT /driver/documents': { as: applicant, form: { ...DETAILS, photo, licence: photo } },
    'PUT /driver/online': { as, body: { online: true, ...position } },
    'PUT /driver/position': { as: rides.offered.driver, body: position },
    'GET /driver/earnings': { as, query: { date: undefined } },
    'GET /driver/offers': { as: rides.offered.driver },
    'POST /rides/:id/accept': byDriverOf(rides.offered),
    'POST /rides/:id/decline': byDriverOf(rides.offered),
    'POST /rides/:id/hand-back': byDriverOf(rides.assigned),
    'POST /rides/:id/start': byDriverOf(rides.assigned, tap),
    'POST /rides/:id/arrive': byDriverOf(rides.started, tap),
    'POST /rides/:id/pick-up': byDriverOf(rides.arrived, tap),
    'POST /rides/:id/child-absent': byDriverOf(rides.arrived, tap),
    'POST /rides/:id/stop-done': byDriverOf(rides.withStopAhead, { ...tap, stopOrder: 1 }),
    'POST /rides/:id/drop-off': byDriverOf(rides.onboard, {
      ...tap,
      reason: 'The road is closed.',
    }),
    'POST /rides/:id/pings': byDriverOf(rides.onboard, { pings: [ping] }),
  };
}
