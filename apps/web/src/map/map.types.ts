import type { CarPosition, LatLng } from '@homebell/domain';
import type { Tone } from '@homebell/ui/tokens';

export interface MapPin extends LatLng {
  label: string;
  tone: Tone;
  isFilled?: boolean;
  /** Which way the label lies from its point, so that pins on one spot can all be read. */
  side?: 'above' | 'below' | 'beside';
}

export interface MapContent {
  pins: MapPin[];
  /** An encoded polyline. The part behind the car fades. */
  route?: string | null;
  car?: CarPosition | null;
  /** The page doesn't scroll, so the map may take the wheel and a single finger. */
  fillsPage?: boolean;
}
