import { expect, it } from 'vitest';
import { addParent, refusalOf } from '../../../../test/harness/people.ts';
import { useTestServer } from '../../../../test/harness/use-test-server.ts';
import { rideUnderWay } from '../../modules/tracking/tracking.fixtures.ts';

const server = useTestServer();

const sendJson = (text) => server.stranger.post('/auth/otp').type('json').send(text);

it('a missing field is named', async () => {
  expect(await refusalOf(sendJson('{}'))).toEqual({
    status: 400,
    code: 'badInput',
    message: 'phone is required.',
  });
});

it('broken JSON is bad input', async () => {
  expect(await refusalOf(sendJson('{"phone":'))).toMatchObject({ status: 400, code: 'badInput' });
});

it('deeply nested JSON is refused', async () => {
  const nested = `{"phone":${'['.repeat(20_000)}${']'.repeat(20_000)}}`;

  expect(await refusalOf(sendJson(nested))).toMatchObject({
    status: 400,
    message: 'A request may nest at most 8 levels deep.',
  });
});

it('a body over 100 kB is too large', async () => {
  const body = JSON.stringify({ phone: '7'.repeat(110_000) });

  expect(await refusalOf(sendJson(body))).toMatchObject({ status: 413, code: 'tooLarge' });
});

it('a path with a malformed id finds nothing', async () => {
  const parent = await addParent(server);

  expect(await refusalOf(parent.get('/rides/nonsense'))).toMatchObject({ status: 404 });
});

it.each([
  [1000, 204],
  [1001, 400],
])('a body of %i values gets %i', async (values, status) => {
  const body = { phone: '07400 123456', padding: Array(values - 2).fill(0) };

  await sendJson(JSON.stringify(body)).expect(status);
});

it('a full batch of pings is taken, though it holds more values than other bodies may', async () => {
  const { car, road } = await rideUnderWay(server);
  const pings = Array.from({ length: 500 }, () => car.fixAt(road.pointAt(0)));

  await car.post(...pings).expect(204);
});
