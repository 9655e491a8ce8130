import { expect, it } from 'vitest';
import { readOperations } from '../../test/api/open-api.ts';
import { bodyOf } from '../../test/harness/people.ts';
import { useTestServer } from '../../test/harness/use-test-server.ts';

const server = useTestServer();

it('every parameter in a path is declared', async () => {
  const undeclared = (await readOperations(server)).filter(({ route, parameters }) => {
    const declared = parameters.filter((each) => each.in === 'path').map(({ name }) => `:${name}`);
    return route.match(/:\w+/g)?.some((name) => !declared.includes(name));
  });

  expect(undeclared.map(({ route }) => route)).toEqual([]);
});

it('no two operations share an id', async () => {
  const ids = (await readOperations(server)).map(({ operationId }) => operationId);

  expect(ids).toEqual([...new Set(ids)]);
});

it('a quick ride\'s time is described as "now" or a date and time', async () => {
  const { components } = await bodyOf(server.stranger.get('/openapi.json'));

  expect(components.schemas.QuickRideDto.properties.when).toEqual({
    oneOf: [{ type: 'string', enum: ['now'] }, { $ref: '#/components/schemas/WallTimeDto' }],
  });
});
