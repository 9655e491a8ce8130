import { expect, it } from 'vitest';
import { FeatureAssembler } from './feature-assembler.ts';

const CORNERS = { 1: [0, 0], 2: [1, 0], 3: [1, 1], 4: [0, 1] };
const corners = (...ids) => ids.map((id) => CORNERS[id]);

function shapesOf(...elements) {
  const assembler = new FeatureAssembler();
  for (const [id, [lon, lat]] of Object.entries(CORNERS))
    assembler.add({ type: 'node', id: Number(id), lon, lat });
  for (const element of elements) assembler.add(element);
  return assembler.assemble().map(({ geometry }) => geometry);
}

const way = (id, refs, tags) => ({ type: 'way', id, refs, tags });

it('a road breaks where the extract lacks a node', () => {
  const shapes = shapesOf(way(1, [1, 2, 99, 3, 4], { highway: 'primary' }));

  expect(shapes.map(({ coordinates }) => coordinates)).toEqual([corners(1, 2), corners(3, 4)]);
});

it('a roundabout stays a line', () => {
  expect(shapesOf(way(1, [1, 2, 3, 1], { highway: 'primary' }))[0].type).toBe('LineString');
});

it('an outline that lacks its first node is still closed', () => {
  const shapes = shapesOf(way(1, [99, 1, 2, 3, 99], { leisure: 'park' }));

  expect(shapes).toEqual([{ type: 'Polygon', coordinates: [corners(1, 2, 3, 1)] }]);
});

it("a multipolygon's ways are joined into one outline", () => {
  const members = [1, 2].map((ref) => ({ type: 'way', ref, role: 'outer' }));
  const lake = { type: 'relation', id: 1, members, tags: { type: 'multipolygon' } };

  const shapes = shapesOf(way(1, [1, 2, 3]), way(2, [3, 4, 1]), lake);

  expect(shapes).toEqual([{ type: 'Polygon', coordinates: [corners(1, 2, 3, 4, 1)] }]);
});
