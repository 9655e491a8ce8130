import type { Fix } from './device.types.ts';

const KPH_PER_METRE_A_SECOND = 3.6;

/** The shape in which phones and browsers both report a position. */
interface Reading {
  timestamp: number;
  coords: Record<'latitude' | 'longitude', number> &
    Record<'accuracy' | 'heading' | 'speed', number | null>;
}

/** iOS says −1 for what it doesn't know. */
const known = (value: number | null) => (value !== null && value >= 0 ? value : undefined);

export function toFix({ coords, timestamp }: Reading): Fix {
  const speed = known(coords.speed);
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    takenAtMs: timestamp,
    accuracyM: known(coords.accuracy),
    speedKph: speed && speed * KPH_PER_METRE_A_SECOND,
    // Android says that a standing car faces north.
    heading: speed ? known(coords.heading) : undefined,
  };
}
