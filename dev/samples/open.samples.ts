import type { Samples } from './sample.ts';
import type { Scene } from './scene/scene.ts';

export function openSamples({ rides, share, sos, unusedCode, asset }: Scene): Samples {
  const photoLink = new URL(rides.assigned.child?.photoUrl ?? '');
  return {
    'GET /health': {},
    'GET /service': {},
    'GET /openapi.json': {},
    'POST /auth/otp': { body: { phone: '07700 900999' } },
    'POST /auth/verify': { body: unusedCode },
    'GET /files/:id': {
      params: [photoLink.pathname.replace('/files/', '')],
      query: Object.fromEntries(photoLink.searchParams),
    },
    'GET /shared-rides/:token': { params: [share.token] },
    'GET /map/tiles.pmtiles': {},
    'GET /map/glyphs/:font/:range': { params: ['Nunito-Bold', '0-255.pbf'] },
    'GET /share/:token': { params: [share.token] },
    'GET /console': {},
    'GET /console/:queue': { params: ['sos'] },
    'GET /console/:queue/:id': { params: ['sos', sos.id] },
    'GET /assets/:name': { params: [asset] },
  };
}
