declare module 'fontnik' {
  type Done = (error: Error | null, glyphs: Buffer) => void;

  const fontnik: {
    range: (options: { font: Buffer; start: number; end: number }, done: Done) => void;
    composite: (glyphs: Buffer[], done: Done) => void;
  };
  export default fontnik;
}

/** Its own declarations leave out file extensions, so Node's module resolution can't follow them. */
declare module 's2-pmtiles' {
  import type { FileWriter } from 's2-pmtiles/file';

  export enum TileType {
    Pbf = 1,
  }

  export class S2PMTilesWriter {
    constructor(file: FileWriter, type: TileType);
    writeTileXYZ(zoom: number, x: number, y: number, tile: Uint8Array): Promise<void>;
    commit(metadata: object): Promise<void>;
  }
}
