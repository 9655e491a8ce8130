import { randomUUID } from 'node:crypto';
import { FIRST_PAGE, type Samples } from './sample.ts';
import type { Scene } from './scene/scene.ts';

export function familySamples(scene: Scene): Samples {
  const { parent: as, child, school, club, photo, month } = scene;
  const childDetails = {
    name: 'Kit Evans',
    birthDate: '2019-09-21',
    schoolPlaceId: school.id,
    notes: 'Needs a booster seat.',
  };
  const address = { label: 'Judo', addressText: club.addressText, lat: club.lat, lng: club.lng };
  return {
    'GET /children': { as, query: FIRST_PAGE },
    'POST /children': { as, body: { id: randomUUID(), ...childDetails } },
    'PATCH /children/:id': { as, params: [child.id], body: childDetails },
    'DELETE /children/:id': { as, params: [scene.childWithNoRides.id] },
    'PUT /children/:id/photo': { as, params: [child.id], form: { photo } },
    'DELETE /children/:id/photo': { as, params: [child.id] },
    'GET /places': { as, query: FIRST_PAGE },
    'POST /places': { as, body: { id: randomUUID(), ...address } },
    'PATCH /places/:id': { as, params: [scene.unusedPlace.id], body: address },
    'DELETE /places/:id': { as, params: [scene.unusedPlace.id] },
    'GET /places/search': { as, query: { ...FIRST_PAGE, q: school.label } },
    'GET /balance': { as },
    'POST /balance/purchases': { as, body: { orderId: scene.unpaidRide.orderId } },
    'POST /payments/confirm': { as, body: scene.unconfirmedPurchase },
    'GET /payments': { as, query: FIRST_PAGE },
    'GET /payments/:id': { as, params: [month.orderId] },
    'GET /payments/:id/receipt': { as, params: [month.orderId] },
    'GET /payments/:id/receipt.pdf': { as, params: [month.orderId] },
  };
}
