import type { Position } from 'geojson';
import osm2geojson from 'osm2geojson-lite';
import type { OsmFeature, Tags } from './osm-feature.ts';

interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: Tags;
}

interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: Tags;
}

interface OsmRelation {
  type: 'relation';
  id: number;
  members: { type: string; ref: number; role: string }[];
  tags?: Tags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** A roundabout or an island's shore is a line, although it ends where it starts. */
function enclosesArea({ refs, tags = {} }: OsmWay): boolean {
  const isLine = tags.highway !== undefined || tags.natural === 'coastline';
  return refs[0] === refs.at(-1) && (!isLine || tags.area === 'yes');
}

/** Gives shapes to OpenStreetMap's elements. An extract may lack nodes and ways beyond its edge. */
export class FeatureAssembler {
  private readonly positions = new Map<number, Position>();
  private readonly points: OsmFeature[] = [];
  private readonly ways = new Map<number, OsmWay>();
  private readonly multipolygons: OsmRelation[] = [];

  add(element: OsmElement): void {
    if (element.type === 'node') this.addNode(element);
    else if (element.type === 'way') this.ways.set(element.id, element);
    else if (element.tags?.type === 'multipolygon') this.multipolygons.push(element);
  }

  assemble(): OsmFeature[] {
    return [
      ...this.points,
      ...[...this.ways.values()].flatMap((way) => this.shapeWay(way)),
      ...this.multipolygons.flatMap((relation) => this.shapeMultipolygon(relation)),
    ];
  }

  private addNode({ id, lat, lon, tags }: OsmNode): void {
    const coordinates = [lon, lat];
    this.positions.set(id, coordinates);
    if (tags) this.points.push({ tags, geometry: { type: 'Point', coordinates } });
  }

  /** The unbroken stretches of a way whose nodes are in the extract. */
  private stretchesOf(refs: number[]): Position[][] {
    const stretches: Position[][] = [[]];
    for (const ref of refs) {
      const position = this.positions.get(ref);
      if (position) stretches.at(-1)?.push(position);
      else stretches.push([]);
    }
    return stretches.filter((stretch) => stretch.length > 1);
  }

  private shapeWay(way: OsmWay): OsmFeature[] {
    const { tags, refs } = way;
    if (!tags) return [];
    const stretches = this.stretchesOf(refs);
    if (!enclosesArea(way)) {
      return stretches.map((coordinates) => ({
        tags,
        geometry: { type: 'LineString', coordinates },
      }));
    }
    const ring = stretches.flat();
    if (ring[0] !== ring.at(-1)) ring.push(...ring.slice(0, 1));
    return ring.length > 3 ? [{ tags, geometry: { type: 'Polygon', coordinates: [ring] } }] : [];
  }

  /** One relation a call, because the library's time grows with the square of its input. */
  private shapeMultipolygon({ id, members, tags = {} }: OsmRelation): OsmFeature[] {
    const ways = members
      .filter(({ type }) => type === 'way')
      .map(({ type, ref, role }) => {
        const line = this.stretchesOf(this.ways.get(ref)?.refs ?? []).flat();
        const geometry = line.map(([lon, lat]) => ({ lon, lat }));
        return { type, ref, role: role || 'outer', geometry };
      });
    const elements = [{ type: 'relation', id, members: ways }];
    return osm2geojson({ elements }, { completeFeature: true }).features.flatMap(({ geometry }) =>
      geometry.type === 'Polygon' || geometry.type === 'MultiPolygon' ? [{ tags, geometry }] : [],
    );
  }
}
