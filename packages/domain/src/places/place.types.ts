import type { Repeatable } from '../api/api.types.ts';
import type { LatLng } from '../geo/distance.ts';

export const MAX_PLACES = 100;

export interface Address extends LatLng {
  label: string;
  addressText: string;
}

export interface Place extends Address {
  id: string;
  ownerId: string;
}

export interface PlaceInput extends Address, Repeatable {}
