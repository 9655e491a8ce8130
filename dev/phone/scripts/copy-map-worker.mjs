// maplibre-gl loads its worker from an address, so the preview serves that file as it is.
import { cpSync } from 'node:fs';
import { URL } from 'node:url';

cpSync(
  new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs')),
  new URL('../public/maplibre-gl-worker.mjs', import.meta.url),
);
