import { once } from 'node:events';
import express from 'express';

/**
 * Stands where Kannel and Gorush would, and answers as their manuals say.
 * A test replaces `answerSms` or `answerPush` to make it fail or stall.
 */
export async function startLoopbackGateway() {
  const gateway = {
    messages: [],
    pushes: [],
    answerSms: (response) => response.status(202).send('0: Accepted for delivery'),
    answerPush: (response) => response.json({ success: 'ok', counts: 1, logs: [] }),
  };
  const listener = express()
    .get('/cgi-bin/sendsms', (request, response) => {
      gateway.messages.push({ ...request.query });
      gateway.answerSms(response);
    })
    .post('/api/push', express.json(), (request, response) => {
      gateway.pushes.push(...request.body.notifications);
      gateway.answerPush(response);
    })
    .listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return Object.assign(gateway, {
    url: `http://127.0.0.1:${listener.address().port}`,
    stop: () => listener.close().closeAllConnections(),
  });
}
