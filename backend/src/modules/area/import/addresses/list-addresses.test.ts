import { expect, it } from 'vitest';
import { listAddresses } from './list-addresses.ts';

/** Positions are in thousandths of a degree at the equator, about 111 m. */
const positions = (points) =>
  points.split(' ').map((point) => point.split(',').map((value) => value / 1000));
const node = (tags, point) => ({
  tags,
  geometry: { type: 'Point', coordinates: positions(point)[0] },
});
const outline = (tags, points) => ({
  tags,
  geometry: { type: 'Polygon', coordinates: [positions(points)] },
});
const road = (name, points) => ({
  tags: { highway: 'residential', name },
  geometry: { type: 'LineString', coordinates: positions(points) },
});

const textsOf = (features, country = 'GB') =>
  listAddresses(features, country).map(({ addressText }) => addressText);

const HOUSE = { 'addr:housenumber': '12', 'addr:street': 'Via Roma' };
const SCHOOL = { amenity: 'school', name: 'Hill School' };

it.each([
  ['GB', '12 Via Roma'],
  ['IT', 'Via Roma 12'],
])('a house in %s is written "%s"', (country, text) => {
  expect(textsOf([node(HOUSE, '0,0')], country)).toEqual([text]);
});

it('an address without a town takes the nearest one', () => {
  const town = node({ place: 'town', name: 'Monza' }, '9,9');

  expect(textsOf([node(HOUSE, '0,0'), town])).toEqual(['12 Via Roma, Monza']);
});

it('the ways of one street make one address', () => {
  const ways = [
    road('Long Lane', '0,0 10,0'),
    road('Long Lane', '20,0 30,0'),
    road('Long Lane', '10,0 20,0'),
  ];

  expect(textsOf(ways)).toEqual(['Long Lane']);
});

it('distant streets of one name are told apart by their districts', () => {
  const roads = [road('Church Road', '0,0 1,0'), road('Church Road', '40,0 41,0')];
  const villages = [
    node({ place: 'village', name: 'Goldcliff' }, '0,1'),
    node({ place: 'village', name: 'Nash' }, '40,1'),
  ];

  expect(textsOf([...roads, ...villages])).toEqual(['Church Road, Goldcliff', 'Church Road, Nash']);
});

it('a school mapped as both grounds and a point is listed once', () => {
  const features = [outline(SCHOOL, '0,0 1,0 1,1 0,1 0,0'), node(SCHOOL, '1,1')];

  expect(listAddresses(features, 'GB')).toHaveLength(1);
});

it('wide grounds are placed at their edge, beside a road', () => {
  const features = [outline(SCHOOL, '0,0 6,0 6,6 0,6 0,0'), road('Gate Road', '6.2,6 9,6')];

  const [school] = listAddresses(features, 'GB');

  expect(school).toMatchObject({ addressText: 'Gate Road', lat: 0.006, lng: 0.006 });
});

it('a name too long to save as a place is left out', () => {
  expect(textsOf([node({ ...SCHOOL, name: 'x'.repeat(121) }, '0,0')])).toEqual([]);
});
