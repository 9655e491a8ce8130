import { expect, it } from 'vitest';
import { readArguments } from './read-arguments.ts';

const read = (line) => readArguments(line.split(' '));

it('the country and time zone may be typed in any letter case', () => {
  expect(read('town.osm.pbf --country gb --time-zone europe/london')).toEqual({
    pbfFile: 'town.osm.pbf',
    country: 'GB',
    timeZone: 'Europe/London',
  });
});

it.each([
  ['--country GB --time-zone UTC', 'Name one OpenStreetMap extract.'],
  ['a.pbf b.pbf --country GB --time-zone UTC', 'Name one OpenStreetMap extract.'],
  ['a.pbf --time-zone UTC', '--country is missing.'],
  ['a.pbf --country UK --time-zone UTC', 'such as GB, and "UK" isn\'t.'],
  ['a.pbf --country GB', '--time-zone is missing.'],
  ['a.pbf --country GB --time-zone Europe/Newport', '"Europe/Newport" isn\'t.'],
  ['a.pbf --country GB --time-zone BST', '"BST" isn\'t.'],
  ['a.pbf --country GB --zone UTC', "Unknown option '--zone'."],
])('"%s" is refused with what to change', (line, message) => {
  expect(() => read(line)).toThrow(message);
});
