import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { SAMPLE_TOWN } from '../../../../../dev/town/sample-town.ts';
import { readArea } from '../area.ts';
import { importArea } from './import-area.ts';
import { replaceArea } from './replace-area.ts';

const TOWN = readFileSync(SAMPLE_TOWN.pbfFile);
const HEADER_ONLY = TOWN.subarray(0, TOWN.indexOf('OSMData') - 6);

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'homebell-import-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

const importFile = (name) => importArea({ ...SAMPLE_TOWN, pbfFile: join(folder, name) }, folder);

const areaNamed = (name) => async (draftDir) => {
  mkdirSync(join(draftDir, 'map'));
  writeFileSync(join(draftDir, 'map', name), '');
  writeFileSync(join(draftDir, 'area.json'), '{}');
};

const listFolder = () => readdirSync(folder, { recursive: true }).sort();

it("the area's bounds are those of its roads", async () => {
  await importArea(SAMPLE_TOWN, folder);

  expect(readArea(folder).bounds.map((degrees) => degrees.toFixed(3))).toEqual([
    '-4.639',
    '52.483',
    '-4.562',
    '52.518',
  ]);
});

it.each([
  ['an empty file', '', 'is not an OpenStreetMap extract'],
  ['an XML extract', '<?xml version="1.0"?><osm/>', 'is not an OpenStreetMap extract'],
  ['half a download', TOWN.subarray(0, TOWN.length / 2), 'is damaged or cut short'],
  ['a damaged file', Buffer.from(TOWN).fill(7, 80_000, 80_100), 'is damaged or cut short'],
  ['an extract without roads', HEADER_ONLY, 'holds no roads for cars'],
])('%s is refused with the reason', async (_, content, reason) => {
  writeFileSync(join(folder, 'bad.osm.pbf'), content);

  await expect(importFile('bad.osm.pbf')).rejects.toThrow(`bad.osm.pbf ${reason}`);
});

it('a missing file is named', async () => {
  await expect(importFile('gone.osm.pbf')).rejects.toThrow(/^There is no file .*gone.osm.pbf/);
});

it('an extract over the size limit is refused unread', async () => {
  writeFileSync(join(folder, 'country.osm.pbf'), HEADER_ONLY);
  truncateSync(join(folder, 'country.osm.pbf'), 500e6);

  await expect(importFile('country.osm.pbf')).rejects.toThrow('is larger than');
});

it('an import that fails halfway leaves the old area whole', async () => {
  await replaceArea(folder, areaNamed('old'));
  const failLate = (draftDir) => areaNamed('new')(draftDir).then(() => Promise.reject(new Error()));

  await replaceArea(folder, failLate).catch(() => {});

  expect(listFolder()).toEqual(['area.json', 'map', 'map/old']);
});

it("a second import replaces the area and keeps the folder's other files", async () => {
  await replaceArea(folder, areaNamed('old'));
  writeFileSync(join(folder, 'notes.txt'), '');

  await replaceArea(folder, areaNamed('new'));

  expect(listFolder()).toEqual(['area.json', 'map', 'map/new', 'notes.txt']);
});

it("an import doesn't overwrite what isn't an area", async () => {
  mkdirSync(join(folder, 'map'));

  await expect(replaceArea(folder, areaNamed('new'))).rejects.toThrow('would overwrite its map');
});
