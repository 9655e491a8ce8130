import { randomUUID } from 'node:crypto';
import { FIRST_PAGE, type Samples } from './sample.ts';
import type { Scene } from './scene/scene.ts';

export function supportSamples(scene: Scene): Samples {
  const { agent: as, parent, rides, sos, alert, applicant } = scene;
  const { version } = scene.application;
  const payment = { id: scene.month.orderId };
  const note = 'Agreed by phone.';
  const list = (filter: object) => ({ as, query: { ...FIRST_PAGE, ...filter } });
  const on = ({ id }: { id: string }, body?: object) => ({ as, params: [id], body });
  return {
    'GET /support/counts': { as },
    'GET /support/sos': list({ status: 'open' }),
    'GET /support/sos/:id': on(sos),
    'POST /support/sos/:id/acknowledge': on(sos),
    'POST /support/sos/:id/resolve': on(sos, { note }),
    'GET /support/alerts': list({ status: 'rideTrouble' }),
    'GET /support/alerts/:id': on(alert),
    'POST /support/alerts/:id/close': on(alert, { note, reachedParent: true }),
    'GET /support/rides/:id': on(rides.onboard),
    'POST /support/rides/:id/complete': on(rides.onboard, { note }),
    'POST /support/rides/:id/cancel': on(rides.assigned, { note }),
    'POST /support/rides/:id/hand-back': on(rides.assigned, { note }),
    'GET /support/people': list({ q: parent.phone }),
    'GET /support/people/:id': on(parent),
    'GET /support/people/:id/rides': {
      ...on(parent),
      query: { ...FIRST_PAGE, from: scene.now, to: undefined, phase: 'open' },
    },
    'GET /support/drivers': list({ status: 'approved', q: undefined }),
    'GET /support/drivers/:id': on(applicant),
    'POST /support/drivers/:id/approve': on(applicant, {
      version,
      backgroundCheckDate: '2020-01-06',
    }),
    'POST /support/drivers/:id/reject': on(applicant, { version, note }),
    'POST /support/drivers/:id/suspend': on(rides.assigned.driver, { note }),
    'GET /support/tickets': list({ status: 'answered' }),
    'GET /support/tickets/:id': on(parent),
    'GET /support/tickets/:id/messages': { ...on(parent), query: FIRST_PAGE },
    'POST /support/tickets/:id/messages': on(parent, { id: randomUUID(), text: 'Two minutes.' }),
    'POST /support/tickets/:id/close': on(parent, { lastMessageId: scene.answer.id }),
    'GET /support/payments': list({ q: parent.phone }),
    'GET /support/payments/:id': on(payment),
    'POST /support/payments/:id/refunds': on(payment, { id: randomUUID(), amountMinor: 500, note }),
    'GET /support/balances/:id': on(parent),
    'POST /support/balances/:id/transfers': on(parent, {
      id: randomUUID(),
      kind: 'topUp',
      amountMinor: 500,
    }),
  };
}
