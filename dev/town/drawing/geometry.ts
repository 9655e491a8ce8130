/** Metres east and north of the town's middle. */
export type Point = [x: number, y: number];

export interface Blob {
  centre: Point;
  radius: number;
}

/** Lines have a point about this often, so a line is as near as its nearest point. */
export const STEP_METRES = 14;

export const QUARTER_TURN = Math.PI / 2;

export const distance = (a: Point, b: Point) => Math.hypot(b[0] - a[0], b[1] - a[1]);

export const headingOf = (from: Point, to: Point) => Math.atan2(to[1] - from[1], to[0] - from[0]);

export function move([x, y]: Point, heading: number, metres: number): Point {
  return [x + Math.cos(heading) * metres, y + Math.sin(heading) * metres];
}

const between = (from: Point, to: Point, share: number) =>
  move(from, headingOf(from, to), distance(from, to) * share);

/** Each point of a line, with the way that the line runs there. */
export function withHeadings(line: Point[]) {
  return line.map((point, index) => ({
    point,
    heading: headingOf(line[index - 1] ?? point, line[index + 1] ?? point),
  }));
}

function bezier([a, b, c, d]: [Point, Point, Point, Point], share: number): Point {
  const middle = between(b, c, share);
  const early = between(between(a, b, share), middle, share);
  const late = between(middle, between(c, d, share), share);
  return between(early, late, share);
}

/** A smooth line that passes exactly through every given point. */
export function curveThrough(points: Point[]): Point[] {
  return withHeadings(points).flatMap((from, index, all) => {
    const to = all[index + 1];
    if (!to) return [from.point];
    const metres = distance(from.point, to.point);
    const leaving = move(from.point, from.heading, metres / 3);
    const arriving = move(to.point, to.heading, -metres / 3);
    const steps = Math.ceil(metres / STEP_METRES);
    return Array.from({ length: steps }, (_, step) =>
      bezier([from.point, leaving, arriving, to.point], step / steps),
    );
  });
}

export function rectangle(centre: Point, heading: number, width: number, depth: number): Point[] {
  const corner = (along: number, across: number) =>
    move(move(centre, heading, (along * width) / 2), heading + QUARTER_TURN, (across * depth) / 2);
  return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
}

/** The outline of a band along a line, a little uneven in width. */
export function ribbon(line: Point[], width: number): Point[] {
  const bank = (side: number) =>
    withHeadings(line).map(({ point, heading }, index) => {
      const swell = 1 + 0.2 * Math.sin(index / 9 + side);
      return move(point, heading + side * QUARTER_TURN, (swell * width) / 2);
    });
  return [...bank(-1), ...bank(1).reverse()];
}

function reachOf({ centre, radius }: Blob, heading: number): number {
  const wave = (count: number) => Math.sin(count * (heading + centre[0]) + centre[1]);
  return radius * (1 + 0.12 * wave(2) + 0.08 * wave(3) + 0.04 * wave(5));
}

export function blobOutline(blob: Blob): Point[] {
  const corners = 40;
  return Array.from({ length: corners }, (_, corner) => {
    const heading = (2 * Math.PI * corner) / corners;
    return move(blob.centre, heading, reachOf(blob, heading));
  });
}

export function isInBlob(point: Point, blob: Blob, margin = 0): boolean {
  return distance(blob.centre, point) < reachOf(blob, headingOf(blob.centre, point)) + margin;
}

export function isNear(point: Point, others: Point[], metres: number): boolean {
  return others.some(
    (other) => Math.abs(other[0] - point[0]) < metres && distance(point, other) < metres,
  );
}
