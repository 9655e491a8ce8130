import { randomUUID } from 'node:crypto';
import { FIRST_PAGE, type Samples } from './sample.ts';
import type { Scene } from './scene/scene.ts';

export function accountSamples(scene: Scene): Samples {
  const { parent: as, newcomer, leaver, rides, sos, answer, home, now } = scene;
  const rideId = rides.onboard.id;
  return {
    'POST /auth/sign-out': { as },
    'POST /me': { as: newcomer, body: { role: 'parent', name: 'Tess Morgan' } },
    'GET /me': { as },
    'PATCH /me': { as, body: { name: 'Maya Evans-Cole' } },
    'GET /me/deletion/preview': { as },
    'POST /me/deletion': { as },
    'DELETE /me/deletion': { as: leaver },
    'GET /notifications': { as, query: FIRST_PAGE },
    'POST /notifications/read': { as },
    'GET /notifications/settings': { as },
    'PUT /notifications/settings': { as, body: { mutedKinds: ['arriving', 'renewed'] } },
    'PUT /notifications/push-token': { as, body: { token: 'c0ffee', platform: 'ios' } },
    'GET /messages': { as, query: { ...FIRST_PAGE, rideId } },
    'POST /messages/:id/seen': { as, params: [answer.id] },
    'POST /sos': { as, body: { id: randomUUID(), rideId, lat: home.lat, lng: home.lng, at: now } },
    'GET /sos/:id': { as, params: [sos.id] },
  };
}
