import { once } from 'node:events';
import express from 'express';

const root = 'dev/phone/dist';

/** Serves the exported preview on a free port. Any screen's address opens the app. */
export async function servePreview() {
  const listener = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }))
    .listen(0, 'localhost');
  await once(listener, 'listening');
  return { url: `http://localhost:${listener.address().port}`, stop: () => listener.close() };
}
