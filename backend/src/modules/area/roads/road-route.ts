import {
  decodePolyline,
  encodePolyline,
  metresAlong,
  type Turn,
  type TurnKind,
} from '@homebell/domain';

interface TimedTurn extends Turn {
  /** From this turn to the next, on empty roads. */
  freeFlowSeconds: number;
}

/** Plain data, so that it can be stored as JSON. `TravelTimes` says how long it really takes. */
export interface RoadRoute {
  km: number;
  /** Precision 5. */
  polyline: string;
  /** In order, with one `arrive` for each point after the first. */
  turns: TimedTurn[];
}

/** The part of Valhalla's answer that is read. */
export interface ValhallaTrip {
  summary: { length: number };
  legs: {
    shape: string;
    maneuvers: { type: number; instruction: string; time: number; begin_shape_index: number }[];
  }[];
}

const VALHALLA_PRECISION = 6;

/** Valhalla's numbers for its manoeuvres. The rest all mean carrying straight on. */
const MANOEUVRES: [TurnKind, number[]][] = [
  ['depart', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slightRight', [9, 18, 20, 23]],
  ['right', [10]],
  ['sharpRight', [11]],
  ['uTurnRight', [12]],
  ['uTurnLeft', [13]],
  ['sharpLeft', [14]],
  ['left', [15]],
  ['slightLeft', [16, 19, 21, 24]],
  ['merge', [25, 37, 38]],
  ['roundabout', [26]],
  ['leaveRoundabout', [27]],
];

const kindOf = (type: number) =>
  MANOEUVRES.find(([, types]) => types.includes(type))?.[0] ?? 'straight';

export function toRoadRoute({ summary, legs }: ValhallaTrip): RoadRoute {
  const shapes = legs.map(({ shape }) => decodePolyline(shape, VALHALLA_PRECISION));
  const polyline = encodePolyline(shapes.flat());
  // Measured on the rounded line, which is the one that cars are matched to.
  const along = metresAlong(decodePolyline(polyline));
  const turns = legs.flatMap(({ maneuvers }, leg) => {
    const pointsBefore = shapes.slice(0, leg).flat().length;
    return maneuvers.map(({ type, instruction, time, begin_shape_index }) => ({
      kind: kindOf(type),
      instruction,
      atMetres: Math.round(along[pointsBefore + begin_shape_index] ?? 0),
      freeFlowSeconds: time,
    }));
  });
  return { km: summary.length, polyline, turns };
}
