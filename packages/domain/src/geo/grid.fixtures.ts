import { metresBetween } from './distance.ts';
import { encodePolyline } from './polyline.ts';

const ORIGIN = { lat: 52.5, lng: -4.6 };
const METRES_PER_LAT = metresBetween(ORIGIN, { ...ORIGIN, lat: ORIGIN.lat + 0.01 }) * 100;
const METRES_PER_LNG = metresBetween(ORIGIN, { ...ORIGIN, lng: ORIGIN.lng + 0.01 }) * 100;

/** The point so many metres east and north of a fixed one. */
export const pointAt = (east, north = 0) => ({
  lat: ORIGIN.lat + north / METRES_PER_LAT,
  lng: ORIGIN.lng + east / METRES_PER_LNG,
});

/** Each corner is `[east, north]`. */
export const polylineThrough = (corners) =>
  encodePolyline(corners.map(([east, north]) => pointAt(east, north)));
