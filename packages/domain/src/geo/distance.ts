export interface LatLng {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METRES = 6_371_008.8;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** The great-circle distance, by the haversine formula. */
export function metresBetween(from: LatLng, to: LatLng): number {
  const northward = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const eastward = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const narrowing = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const halfChord = Math.min(1, Math.sqrt(northward + narrowing * eastward));
  return 2 * EARTH_RADIUS_METRES * Math.asin(halfChord);
}
