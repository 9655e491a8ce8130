import { seededRandom } from '../seeded-random.ts';
import { blobOutline, isNear, move, rectangle, ribbon } from './drawing/geometry.ts';
import { buildHouses } from './drawing/houses.ts';
import { OsmFile } from './drawing/osm-file.ts';
import {
  PARKS,
  PONDS,
  RAILWAY,
  RIVER,
  type Street,
  SUBURBS,
  TOWN_CENTRE,
  TOWN_NAME,
  WOODS,
} from './drawing/plan.ts';
import { type Site, SITES } from './drawing/sites.ts';
import { growStreets } from './drawing/streets.ts';
import { SAMPLE_TOWN } from './sample-town.ts';

const HALF_BRIDGE_METRES = 50;

const file = new OsmFile();

function drawLand(): void {
  for (const district of [TOWN_CENTRE, ...SUBURBS]) {
    const { name, centre, radius } = district;
    file.addOutline(blobOutline({ centre, radius: radius + 20 }), { landuse: 'residential' });
    file.addPoint(centre, { name, place: district === TOWN_CENTRE ? 'town' : 'suburb' });
  }
  for (const park of PARKS)
    file.addOutline(blobOutline(park), { leisure: 'park', name: park.name });
  for (const wood of WOODS)
    file.addOutline(blobOutline(wood), { natural: 'wood', name: wood.name });
  for (const pond of PONDS)
    file.addOutline(blobOutline(pond), { natural: 'water', name: pond.name });
  file.addOutline(ribbon(RIVER, 160), { landuse: 'grass' });
  file.addOutline(ribbon(RIVER, 52), { natural: 'water', water: 'river' });
  file.addLine(RIVER, { waterway: 'river', name: 'River Wend' });
  file.addLine(RAILWAY, { railway: 'rail' });
}

function drawStreet({ name, highway, line, oneWay }: Street): void {
  const maxspeed = highway === 'residential' ? '20 mph' : '30 mph';
  const tags = { name, highway, maxspeed, ...(oneWay && { oneway: 'yes' }) };
  const overWater = line.map((point) => isNear(point, RIVER, HALF_BRIDGE_METRES));
  if (!overWater.includes(true)) return file.addLine(line, tags);
  const [start, end] = [overWater.indexOf(true), overWater.lastIndexOf(true)];
  file.addLine(line.slice(0, start + 1), tags);
  file.addLine(line.slice(start, end + 1), { ...tags, bridge: 'yes', layer: '1' });
  file.addLine(line.slice(end), tags);
}

function drawSite({ tags, centre, inward, size }: Site): void {
  const part = (offset: number, depth: number, width: number) =>
    rectangle(move(centre, inward, offset * size), inward, depth * size, width * size);
  if (tags.amenity === 'school') {
    file.addOutline(part(0, 1, 1), tags);
    file.addOutline(part(-0.28, 0.24, 0.7), { building: 'school' });
    file.addOutline(part(0.24, 0.38, 0.64), { leisure: 'pitch' });
  } else {
    file.addOutline(part(0, 0.7, 0.9), { ...tags, building: 'yes' });
  }
}

const random = seededRandom(2027);
const streets = growStreets(random);
const houses = buildHouses(streets, random);

drawLand();
streets.forEach(drawStreet);
SITES.forEach(drawSite);
for (const { outline, street, number } of houses) {
  const address = { 'addr:housenumber': String(number), 'addr:street': street };
  file.addOutline(outline, { building: 'house', ...address });
}
file.save(SAMPLE_TOWN.pbfFile);
console.log(`Drew ${TOWN_NAME}: ${streets.length} streets and ${houses.length} houses.`);
