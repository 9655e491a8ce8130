import { beforeEach, expect, it, vi } from 'vitest';
import { bodyOf, callerOf, refusalOf } from '../harness/people.ts';
import { handshakeStatus } from '../harness/sockets.ts';
import { writeCertificate } from './certificate.ts';
import { prepareDeployment } from './deployment.ts';
import { runBuilt, startProductionServer } from './production-server.ts';

let gateway, settings;

beforeEach(async () => {
  ({ gateway, settings } = await prepareDeployment());
});

it('it refuses to start, naming each missing or bad setting', async () => {
  const start = runBuilt('main', { ...settings, GORUSH_URL: '', PUBLIC_URL: 'http://a.example' });

  await expect(start).rejects.toMatchObject({
    code: 1,
    stderr: 'PUBLIC_URL must be an https address with no path.\nGORUSH_URL is not set.\n',
  });
});

it('it serves TLS itself when it has a certificate', async () => {
  const { pem, files } = await writeCertificate(settings.AREA_DIR);
  const { url } = await startProductionServer({ ...settings, ...files, TRUSTED_PROXIES: '' });

  const request = callerOf({ url: url.replace('http', 'https') }).get('/health');

  await request.ca(pem).expect(200);
});

it('plain HTTP from anyone but the proxy is refused, whatever it claims', async () => {
  const server = await startProductionServer({ ...settings, TRUSTED_PROXIES: '192.0.2.0/24' });

  const refusal = await refusalOf(server.stranger.get('/service'));

  expect(refusal).toMatchObject({ status: 403, code: 'httpsRequired' });
});

it("a socket that didn't reach the proxy encrypted is cut", async () => {
  const { url } = await startProductionServer(settings);

  await expect(handshakeStatus({ url }, '/account')).rejects.toMatchObject({ code: 'ECONNRESET' });
});

it('its OpenAPI document lists the API and no dev route', async () => {
  const server = await startProductionServer(settings);

  const paths = Object.keys((await bodyOf(server.stranger.get('/openapi.json'))).paths);

  expect(paths.filter((path) => /^\/(dev|packages$)/.test(path))).toEqual(['/packages']);
});

it('on SIGTERM it finishes the request under way, then exits', async () => {
  const server = await startProductionServer(settings);
  const held = new Promise((resolve) => (gateway.answerSms = resolve));
  const status = server.stranger.post('/auth/otp', { phone: '07400 123456' }).then((r) => r.status);
  const kannelResponse = await held;

  const exitCode = server.stop('SIGTERM');
  await vi.waitFor(() => expect(bodyOf(server.stranger.get('/health'))).rejects.toThrow(), 5000);
  kannelResponse.sendStatus(202);

  expect({ status: await status, exitCode: await exitCode }).toEqual({ status: 204, exitCode: 0 });
});
