import axios from 'axios';
import { expect, it, vi } from 'vitest';
import { connectTo } from './connection.ts';
import { http } from './http.ts';

function connect(adapter, readToken = async () => 'token') {
  const onSignedOut = vi.fn();
  axios.defaults.adapter = adapter;
  connectTo({ baseUrl: 'https://homebell.test', readToken, onSignedOut });
  return onSignedOut;
}

const answering = (status, data?, headers = {}) => vi.fn(async () => ({ status, data, headers }));
const SIGNED_OUT = { error: { code: 'signedOut', message: 'Sign in.' } };

it('a 401 signs the user out', async () => {
  const onSignedOut = connect(answering(401, SIGNED_OUT));

  await expect(http.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(onSignedOut).toHaveBeenCalledOnce();
});

it("a late 401 for an earlier sign-in doesn't end the present one", async () => {
  const tokens = ['earlier', 'present'];
  const onSignedOut = connect(answering(401, SIGNED_OUT), async () => tokens.shift());

  await expect(http.get('/me')).rejects.toMatchObject({ status: 401 });

  expect(onSignedOut).not.toHaveBeenCalled();
});

it.each([
  [502, '<html>Bad Gateway</html>'],
  [403, '<html>Blocked by the school</html>'],
  [404, { error: 'no route' }],
])("a proxy's %i page counts as an unreachable server", async (status, page) => {
  connect(answering(status, page));

  await expect(http.get('/me')).rejects.toMatchObject({
    refusal: { code: 'unreachable' },
    isPassing: true,
  });
});

it("a write that a portal answers with a 200 page hasn't been sent", async () => {
  const headers = { 'content-type': 'text/html; charset=utf-8' };
  connect(answering(200, '<html>Accept our terms</html>', headers));

  await expect(http.post('/sos')).rejects.toMatchObject({ refusal: { code: 'unreachable' } });
});

it("a proxy's 401 signs nobody out", async () => {
  const onSignedOut = connect(answering(401, '<html>Log in to this network</html>'));

  await expect(http.get('/me')).rejects.toThrow();

  expect(onSignedOut).not.toHaveBeenCalled();
});

it('a request is given up after 10 seconds', async () => {
  const adapter = answering(204);
  connect(adapter);

  await http.post('/auth/otp');

  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 10_000 }));
});
