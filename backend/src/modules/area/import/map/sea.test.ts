import { expect, it } from 'vitest';
import { boundsOf, pointsOf } from '../osm/shapes.ts';
import { findSeas } from './sea.ts';

const way = (tags, points) => ({
  tags,
  geometry: {
    type: 'LineString',
    coordinates: points.split(' ').map((point) => point.split(',').map(Number)),
  },
});
const coast = (points) => way({ natural: 'coastline' }, points);
const road = way({ highway: 'residential' }, '0,1 1,2');

it('pieces of coastline in any order make one sea, on their right', () => {
  const seas = findSeas([road, coast('0,0 5,0'), coast('-5,0 0,0')]);

  const northernEdges = seas.map((sea) => boundsOf(pointsOf(sea))[3]);
  expect(northernEdges).toEqual([0]);
});

it('an island is a hole in the sea around it', () => {
  const island = coast('-3,-3 3,-3 3,3 -3,3 -3,-3');

  const [sea] = findSeas([road, island]);

  expect(sea.geometry.coordinates.slice(1)).toEqual([island.geometry.coordinates]);
});

it('a coastline that would put the roads under water is left out', () => {
  expect(findSeas([road, coast('5,0 -5,0')])).toEqual([]);
});

it('an inland town has no sea', () => {
  expect(findSeas([road])).toEqual([]);
});
