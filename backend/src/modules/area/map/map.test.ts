import { expect, it } from 'vitest';
import { refusalOf } from '../../../../../test/harness/people.ts';
import { useTestServer } from '../../../../../test/harness/use-test-server.ts';

const server = useTestServer();

it('anyone can read a range of the tiles', async () => {
  const { status, body } = await server.stranger
    .get('/map/tiles.pmtiles')
    .set('range', 'bytes=0-6')
    .responseType('blob');

  expect([status, String(body)]).toEqual([206, 'PMTiles']);
});

it('anyone can read the glyphs', async () => {
  const { body } = await server.stranger
    .get('/map/glyphs/Nunito-Bold/0-255.pbf')
    .responseType('blob');

  expect(String(body)).toContain('Nunito Bold');
});

it("the area's other files are not served", async () => {
  const refusal = await refusalOf(server.stranger.get('/map/glyphs/..%2F../area.json'));

  expect(refusal).toMatchObject({ status: 404, code: 'notFound' });
});

it('a range past the end of the tiles is refused', async () => {
  const refusal = await refusalOf(
    server.stranger.get('/map/tiles.pmtiles').set('range', 'bytes=999999999-'),
  );

  expect(refusal).toMatchObject({ status: 400, code: 'badInput' });
});
