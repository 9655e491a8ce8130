import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterEach, expect, it } from 'vitest';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';

const WEB_DIR = join(tmpdir(), `homebell-web-${randomUUID()}`);

const server = useTestServer({ settings: { WEB_DIR } });

async function build() {
  await mkdir(join(WEB_DIR, 'assets'), { recursive: true });
  await writeFile(join(WEB_DIR, 'console.html'), 'console');
  await writeFile(join(WEB_DIR, 'share.html'), 'share');
  await writeFile(join(WEB_DIR, 'assets/map-1a.js'), 'plain');
  await writeFile(join(WEB_DIR, 'assets/map-1a.js.gz'), gzipSync('gzipped'));
}

afterEach(() => rm(WEB_DIR, { recursive: true, force: true }));

it('before a build, a page says how to make one', async () => {
  const { status, body } = await server.stranger.get('/console');

  expect(status).toBe(503);
  expect(body.error.message).toContain('npm run build');
});

it.each([
  ['/console', 'console'],
  ['/console/sos/1', 'console'],
  ['/share/any-token', 'share'],
])('%s is the %s page', async (path, text) => {
  await build();

  expect(await server.stranger.get(path)).toMatchObject({ status: 200, type: 'text/html', text });
});

it("a share link's address reaches no other host, cache or search engine", async () => {
  await build();

  expect((await server.stranger.get('/share/any-token')).headers).toMatchObject({
    'content-security-policy': expect.stringMatching(/^default-src 'none'; script-src 'self';/),
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex',
  });
});

it.each([
  ['gzip, br', 'gzipped'],
  ['identity', 'plain'],
])('a browser that accepts %s gets the %s asset', async (encodings, text) => {
  await build();

  const reply = await server.stranger.get('/assets/map-1a.js').set('accept-encoding', encodings);

  expect(reply).toMatchObject({ type: 'text/javascript', text });
});

it('nothing outside the assets folder is served as an asset', async () => {
  await build();

  const request = server.stranger
    .get('/assets/..%2Fconsole.html')
    .set('accept-encoding', 'identity');

  expect((await request).status).toBe(404);
});
