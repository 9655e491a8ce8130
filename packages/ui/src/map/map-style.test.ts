import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { PbfReader } from 'pbf';
import { FileSource, PMTiles } from 'pmtiles';
import { expect, inject, it } from 'vitest';
import { mapStyle } from './map-style.ts';

const URLS = { tilesUrl: 'file:///map/tiles.pmtiles', glyphsUrl: 'file:///map/glyphs/' };
const style = mapStyle({ ...URLS, scheme: 'light' });

const inMap = (name) => join(inject('areaDir'), 'map', name);

/** It holds the sample town's High Street. */
const TOWN_CENTRE_TILE = [15, 15_965, 10_749];

async function kindsInTile(tileId) {
  const file = new File([readFileSync(inMap('tiles.pmtiles'))], 'tiles');
  const { data } = await new PMTiles(new FileSource(file)).getZxy(...tileId);
  return Object.values(new VectorTile(new PbfReader(data)).layers).flatMap((layer) =>
    Array.from(layer, (_, index) => `${layer.name} ${layer.feature(index).properties.kind}`),
  );
}

it.each(['light', 'dark'])("the %s style follows MapLibre's specification", (scheme) => {
  expect(validateStyleMin(mapStyle({ ...URLS, scheme }))).toEqual([]);
});

it('the style reads the given files, and credits OpenStreetMap', () => {
  expect(style).toMatchObject({
    glyphs: 'file:///map/glyphs/{fontstack}/{range}.pbf',
    sources: {
      area: {
        url: 'pmtiles://file:///map/tiles.pmtiles',
        attribution: '© OpenStreetMap contributors',
      },
    },
  });
});

it('the style uses the fonts that an import draws', () => {
  const fonts = style.layers.flatMap(({ layout }) => layout?.['text-font'] ?? []);

  expect(new Set(fonts)).toEqual(new Set(readdirSync(inMap('glyphs'))));
});

it('the style draws every kind of feature in an imported tile', async () => {
  const drawn = style.layers.flatMap((layer) =>
    (layer.filter ?? []).flat(2).map((kind) => `${layer['source-layer']} ${kind}`),
  );

  const imported = await kindsInTile(TOWN_CENTRE_TILE);

  expect(imported.filter((kind) => !drawn.includes(kind))).toEqual([]);
});
