import { execFileSync } from 'node:child_process';
import type { Point } from './geometry.ts';

export type Tags = Record<string, string>;

/** Open sea in Cardigan Bay, so that no address in the town is anybody's home. */
const ORIGIN = { lat: 52.5, lng: -4.6 };
const METRES_PER_DEGREE = 111_195;

function toPosition([x, y]: Point): string {
  const lng = ORIGIN.lng + x / (METRES_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180));
  const lat = ORIGIN.lat + y / METRES_PER_DEGREE;
  return `x${lng.toFixed(6)} y${lat.toFixed(6)}`;
}

function toTagList(tags: Tags): string {
  const escape = (text: string) =>
    text.replace(/[ ,=@%]/g, (sign) => `%${sign.charCodeAt(0).toString(16)}%`);
  const pairs = Object.entries(tags).map(([key, value]) => `${key}=${escape(value)}`);
  return `T${pairs.join(',')}`;
}

/** Collects a map in osmium's text format, OPL. Ways that pass the same point share its node. */
export class OsmFile {
  private readonly nodeIds = new Map<string, string>();
  private readonly nodes: string[] = [];
  private readonly ways: string[] = [];

  addPoint(point: Point, tags: Tags): string {
    const id = `n${this.nodes.length + 1}`;
    this.nodes.push(`${id} ${toTagList(tags)} ${toPosition(point)}`);
    return id;
  }

  addLine(line: Point[], tags: Tags): void {
    const nodes = line.map((point) => this.nodeAt(point));
    this.ways.push(`w${this.ways.length + 1} ${toTagList(tags)} N${nodes.join(',')}`);
  }

  addOutline(outline: Point[], tags: Tags): void {
    this.addLine([...outline, ...outline.slice(0, 1)], tags);
  }

  save(pbfFile: string): void {
    const formats = ['--input-format=opl', '--output-format=pbf,add_metadata=false'];
    execFileSync('osmium', ['cat', ...formats, '--overwrite', `--output=${pbfFile}`], {
      input: [...this.nodes, ...this.ways, ''].join('\n'),
    });
  }

  private nodeAt(point: Point): string {
    const position = toPosition(point);
    const id = this.nodeIds.get(position) ?? this.addPoint(point, {});
    this.nodeIds.set(position, id);
    return id;
  }
}
