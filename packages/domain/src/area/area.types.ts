import type { CountryCode } from 'libphonenumber-js';
import type { LatLng } from '../geo/distance.ts';

/** What `area:import` records about the area, in its `area.json`. */
export interface AreaManifest {
  country: CountryCode;
  timeZone: string;
  bounds: [west: number, south: number, east: number, north: number];
  center: LatLng;
}

/** What every screen needs to know about this deployment. */
export interface ServiceInfo extends AreaManifest {
  currency: string;
  supportPhone: string;
  emergencyPhone: string;
}

export interface RouteSummary {
  km: number;
  seconds: number;
  polyline: string;
}
