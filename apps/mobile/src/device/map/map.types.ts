import type { LatLng } from '@homebell/domain';

export interface MapCanvasProps {
  /** The user has finished moving the map, and this is now its centre. */
  onMoved?: (centre: LatLng) => void;
}
