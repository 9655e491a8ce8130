import { isUUID } from 'class-validator';
import { describe, expect, it } from 'vitest';
import { ACCESS, ROUTES } from './access.table.ts';
import { fieldsIn, withField } from './fields.ts';
import { FOREIGN_IDS } from './foreign-ids.table.ts';
import { useScene } from './use-scene.ts';

const world = useScene({ withNeighbours: true });

const CALLERS = {
  rightful: (route) => world.samples[route].as,
  stranger: () => undefined,
  viewer: () => world.scene.share,
  newcomer: () => world.neighbours.newcomer,
  'other parent': () => world.neighbours.parent,
  'other driver': () => world.neighbours.driver,
  agent: () => world.neighbours.agent,
};

const callAs = (caller, route) =>
  world.call(route, { ...world.samples[route], as: CALLERS[caller](route) });

function routesOf({ app }) {
  const { stack } = app.getHttpAdapter().getInstance().router;
  return stack
    .filter(({ route }) => route && !route.path.startsWith('/dev/'))
    .map(({ route }) => `${route.stack[0].method.toUpperCase()} ${route.path}`);
}

describe('who may call a route', () => {
  it('is in the table, for every route that the server has', () => {
    expect(new Set(ROUTES)).toEqual(new Set(routesOf(world.server)));
  });

  it.each(ACCESS)('%s: %s gets %i', async (route, caller, status) => {
    expect(await callAs(caller, route)).toEqual({ status, text: expect.any(String) });
  });

  const openRoutes = ACCESS.filter(
    ([, caller, status]) => caller === 'stranger' && status < 300,
  ).map(([route]) => route);
  const outsidersLetIn = ACCESS.filter(
    ([route, caller, status]) =>
      caller.startsWith('other') && status < 300 && !openRoutes.includes(route),
  );

  it.each(outsidersLetIn)("%s: %s is shown nothing of the family's", async (route, caller) => {
    const { parent, child, rides } = world.scene;
    const ids = [parent, child, ...Object.values(rides)].map(({ id }) => id);

    const { text } = await callAs(caller, route);

    expect(ids.filter((id) => text.includes(id))).toEqual([]);
  });
});

describe("another family's id in a body or query", () => {
  it('is in the table, for every field that holds an id', () => {
    const idFields = Object.entries(world.samples).flatMap(([route, { body, query }]) =>
      fieldsIn({ body, query })
        .filter(({ value }) => isUUID(value))
        .map(({ path }) => [route, path]),
    );

    expect(new Set(FOREIGN_IDS.map(([route, path]) => [route, path]))).toEqual(new Set(idFields));
  });

  it.each(FOREIGN_IDS)('%s: %s gets %i', async (route, path, status, pickId) => {
    const id = pickId(world.neighbours);

    const reply = await world.call(route, withField(world.samples[route], path, id));

    expect(reply).toEqual({ status, text: expect.not.stringContaining(id) });
  });
});
