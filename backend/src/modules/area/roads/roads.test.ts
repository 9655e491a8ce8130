import { writeFile } from 'node:fs/promises';
import { beforeAll, describe, expect, inject, it } from 'vitest';
import { OperatorError } from '../../../common/errors/operator.error.ts';
import { buildRoads } from './build-roads.ts';
import { AREA, path, pointAt, roadsOf } from './roads.fixtures.ts';
import { Roads } from './roads.ts';

const street = (name, ...through) => ({ highway: 'residential', name, through });

const CROSSROADS = [
  street('High Street', [-1000, 0], [0, 0], [1000, 0]),
  street('Cross Street', [0, -1000], [0, 0], [0, 1000]),
];

const TOWN = [
  ...CROSSROADS,
  { ...street('Ring Road', [1000, 0], [1000, 1000], [0, 1000]), oneway: 'yes' },
  street('Island Lane', [5000, 0], [5500, 0]),
  { highway: 'motorway', through: path([-900, -80], [-100, -80]) },
];

const OUTSIDE_AREA = { status: 409, refusal: { code: 'outsideArea' } };
const WORDED = { withInstructions: true };

let roads;

beforeAll(async () => {
  roads = await roadsOf(TOWN);
});

describe('a route', () => {
  it('says where each turn is and which way it goes', async () => {
    const { turns } = await roads.route([pointAt(-300), pointAt(0, 400)], WORDED);

    expect(turns).toMatchObject([
      { kind: 'depart', atMetres: 0 },
      {
        kind: 'left',
        instruction: 'Turn left onto Cross Street.',
        atMetres: expect.closeTo(300, -1),
      },
      { kind: 'arrive', atMetres: expect.closeTo(700, -1) },
    ]);
  });

  it('ends in the next street when the nearest can only be driven out of', async () => {
    const wayOut = { ...street('Market Exit', [60, 80], [0, 0]), oneway: 'yes' };
    const withMarket = await roadsOf([...CROSSROADS, wayOut]);

    const { km } = await withMarket.route([pointAt(0, 580), pointAt(60, 80)]);

    expect(km).toBeCloseTo(0.5, 1);
  });

  it('has an arrival for each stop', async () => {
    const { turns } = await roads.route([pointAt(-300), pointAt(200), pointAt(600)]);

    const arrivals = turns.filter(({ kind }) => kind === 'arrive').map(({ atMetres }) => atMetres);
    expect(arrivals).toEqual([expect.closeTo(500, -1), expect.closeTo(900, -1)]);
  });

  it('goes round rather than against a one-way street', async () => {
    const { km } = await roads.route([pointAt(1000, 600), pointAt(1000, 400)]);

    expect(km).toBeCloseTo(3.8, 1);
  });

  it('reaches a house beside a motorway from its street', async () => {
    const { km } = await roads.route([pointAt(300), pointAt(-500, -70)]);

    expect(km).toBeCloseTo(0.8, 1);
  });

  it('sets off the way that the car faces', async () => {
    const { turns } = await roads.routeFromCar(
      { ...pointAt(500), heading: 90 },
      [pointAt(300)],
      WORDED,
    );

    expect(turns[0].instruction).toBe('Drive east on High Street.');
  });

  it('sets off the shortest way when the heading is −1', async () => {
    const { km } = await roads.routeFromCar({ ...pointAt(500), heading: -1 }, [pointAt(300)]);

    expect(km).toBeCloseTo(0.2, 1);
  });

  it('starts on the street that the car is on, whichever way it faces', async () => {
    const { turns } = await roads.routeFromCar(
      { ...pointAt(300), heading: 0 },
      [pointAt(800)],
      WORDED,
    );

    expect(turns[0].instruction).toBe('Drive east on High Street.');
  });

  it("is refused between roads that don't meet", async () => {
    await expect(roads.route([pointAt(300), pointAt(5200)])).rejects.toMatchObject({
      status: 409,
      refusal: { code: 'noRoute' },
    });
  });

  it.each([
    ['a field', pointAt(-1600)],
    ['the next county', pointAt(80_000)],
    ['0,0', { lat: 0, lng: 0 }],
    ['the North Pole', { lat: 90, lng: 180 }],
  ])('to %s is refused as outside the area', async (_, place) => {
    await expect(roads.route([pointAt(300), place])).rejects.toMatchObject(OUTSIDE_AREA);
  });
});

it('a place 490 m from a road is in the area', async () => {
  await expect(roads.requireInArea(pointAt(-1490))).resolves.toBeUndefined();
});

it('a place 510 m from a road is outside the area', async () => {
  await expect(roads.requireInArea(pointAt(-1510))).rejects.toMatchObject(OUTSIDE_AREA);
});

it('a car that stands at a place has no way to go', async () => {
  expect(await roads.reach(pointAt(300, 40), pointAt(300, 40))).toMatchObject({ km: 0 });
});

it("a car outside the area can't reach a place", async () => {
  expect(await roads.reach(pointAt(-3000), pointAt(300))).toBeNull();
});

it('roads whose graph is missing are unhealthy', async () => {
  const missing = new Roads({ areaDir: `${inject('areaDir')}-missing` }, AREA);

  await expect(missing.checkHealth()).rejects.toThrow('The area has no roads.');
});

describe('building', () => {
  it.each([
    ['GB', 'right'],
    ['FJ', 'right'],
    ['PT', 'left'],
    ['FR', 'left'],
  ])('in %s, the slow turn across the traffic is to the %s', async (country, expected) => {
    const crossroads = await roadsOf(CROSSROADS, country);
    const secondsTo = async (north) => {
      const { turns } = await crossroads.route([pointAt(-300), pointAt(0, north)]);
      return turns.reduce((sum, turn) => sum + turn.freeFlowSeconds, 0);
    };

    const slower = (await secondsTo(300)) > (await secondsTo(-300)) ? 'left' : 'right';

    expect(slower).toBe(expected);
  });

  it('a file that crashes Valhalla fails the build', async () => {
    const outDir = `${inject('areaDir')}-broken`;
    const pbfFile = `${outDir}.osm.pbf`;
    await writeFile(pbfFile, 'Not a map');

    await expect(buildRoads({ ...AREA, pbfFile, outDir })).rejects.toThrow(OperatorError);
  });
});
