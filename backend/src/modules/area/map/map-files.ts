/** The folder in `AREA_DIR` that the app bundles and the server serves. */
export const MAP_DIR = 'map';

export const TILES_FILE = 'tiles.pmtiles';

/** Holds `{fontstack}/{range}.pbf`. */
export const GLYPHS_DIR = 'glyphs';
