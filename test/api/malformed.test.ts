import fc from 'fast-check';
import { expect, it } from 'vitest';
import { encode, send } from '../../dev/samples/send.ts';
import { ROUTES } from './access.table.ts';
import { damagedRequest } from './damaged-requests.ts';
import { fieldsIn, withField } from './fields.ts';
import { oddValueFor, SEED } from './odd-values.ts';
import { readOperations } from './open-api.ts';
import { useScene } from './use-scene.ts';

const RUNS_PER_FIELD = 3;

const world = useScene();

/** Every field, and a JSON body as a whole too. */
const inputsOf = ({ params, query, form, body }) =>
  fieldsIn({ params, query, form, body }).filter(
    ({ path }) => path.includes('.') || (body && path === 'body'),
  );

/** A path can't spell half of a surrogate pair, other than as a bad escape. */
const canBeSent = ({ path, odd }) =>
  !path.startsWith('params') || typeof odd !== 'string' || odd.isWellFormed();

const oddInput = ({ path, value }) =>
  oddValueFor(value)
    .map((odd) => ({ path, odd }))
    .filter(canBeSent);

it("a route's sample names every field that the route takes", async () => {
  const operations = await readOperations(world.server);

  const unnamed = operations.flatMap(({ route, fieldNames }) => {
    const { query, form, body } = world.samples[route];
    const named = { ...query, ...form, ...body };
    return fieldNames.filter((name) => !(name in named)).map((name) => `${route} ${name}`);
  });

  expect(unnamed).toEqual([]);
});

it.each(ROUTES)('%s gives no 500 for an odd field or a damaged request', async (route) => {
  const sample = world.samples[route];
  const inputs = inputsOf(sample);
  const flaws = fc.oneof(
    fc.record({ damaged: damagedRequest(await encode(route, sample)) }),
    ...inputs.map(oddInput),
  );

  await fc.assert(
    fc.asyncProperty(flaws, async ({ damaged, path, odd }) => {
      const request = damaged ?? (await encode(route, withField(sample, path, odd)));
      const { status } = await send(world.server.url, request);
      if (status < 400) await world.reset();
      expect(status).toBeLessThan(500);
    }),
    {
      numRuns: RUNS_PER_FIELD * (inputs.length + 1),
      seed: SEED + ROUTES.indexOf(route),
      unbiased: true,
      endOnFailure: true,
    },
  );
});
