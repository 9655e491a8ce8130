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

export type TurnKind =
  | 'depart'
  | 'straight'
  | 'slightLeft'
  | 'left'
  | 'sharpLeft'
  | 'uTurnLeft'
  | 'slightRight'
  | 'right'
  | 'sharpRight'
  | 'uTurnRight'
  | 'merge'
  | 'roundabout'
  | 'leaveRoundabout'
  | 'arrive';

export interface Turn {
  kind: TurnKind;
  /** Such as "Turn left onto Mill Lane." */
  instruction: string;
  /** How far along the route's polyline it is. */
  atMetres: number;
}

export interface RouteRequest {
  points: LatLng[];
  /** Given when the first point is a moving car, so that the route sets off the way it faces. */
  heading?: number;
}

export interface RouteSummary {
  km: number;
  /** The typical travel time, leaving now. */
  seconds: number;
  polyline: string;
  /** In order, with one `arrive` for each point after the first. */
  turns: Turn[];
}
