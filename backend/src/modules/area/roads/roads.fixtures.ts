import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { decodePolyline, metresAlong } from '@homebell/domain';
import { inject } from 'vitest';
import { pointAt, polylineThrough } from '../../../../../packages/domain/src/geo/grid.fixtures.ts';
import { buildRoads } from './build-roads.ts';
import { Roads } from './roads.ts';

export { pointAt };

export const AREA = {
  country: 'GB',
  timeZone: 'Europe/London',
  bounds: [-4.7, 52.4, -4.5, 52.6],
  center: pointAt(0),
};

function toOsmXml(ways) {
  const corners = [...new Set(ways.flatMap(({ through }) => through.map(String)))];
  const nodes = corners.map((corner, index) => {
    const { lat, lng } = pointAt(...corner.split(',').map(Number));
    return `<node id="${index + 1}" lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"/>`;
  });
  const lines = ways.map(({ through, ...tags }, index) => {
    const refs = through.map((corner) => `<nd ref="${corners.indexOf(String(corner)) + 1}"/>`);
    const pairs = Object.entries(tags).map(([key, value]) => `<tag k="${key}" v="${value}"/>`);
    return `<way id="${index + 1}">${refs.join('')}${pairs.join('')}</way>`;
  });
  return `<osm version="0.6">${nodes.join('')}${lines.join('')}</osm>`;
}

/** Real routing on made-up ways. Each has its tags, and the `[east, north]` it goes `through`. */
export async function roadsOf(ways, country = AREA.country) {
  const areaDir = await mkdtemp(inject('areaDir'));
  const file = join(areaDir, 'ways.osm');
  await writeFile(file, toOsmXml(ways));
  await buildRoads({ pbfFile: file, outDir: areaDir, country, bounds: AREA.bounds });
  return new Roads({ areaDir }, AREA);
}

/** A route that takes 100 s a kilometre on empty roads. Each leg is a list of `[east, north]`. */
export function routeOf(...legs) {
  const polyline = polylineThrough(legs.flat());
  const along = metresAlong(decodePolyline(polyline)).map(Math.round);
  const turns = legs.flatMap((corners, index) => {
    const first = legs.slice(0, index).flat().length;
    const [start, end] = [along[first], along[first + corners.length - 1]];
    return [
      { kind: 'depart', instruction: 'Go.', atMetres: start, freeFlowSeconds: (end - start) / 10 },
      { kind: 'arrive', instruction: 'Stop.', atMetres: end, freeFlowSeconds: 0 },
    ];
  });
  return { km: along.at(-1) / 1000, polyline, turns };
}

/** A leg for `routeOf`, or a way's `through`. */
export const path = (...corners) => corners;
