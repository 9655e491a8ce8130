import type { AreaManifest, LatLng } from '@homebell/domain';
import type { MapLine } from '@homebell/ui/map/line-layer';
import type { ColorScheme } from '@homebell/ui/tokens';
import type { ComponentType, ReactElement, ReactNode } from 'react';

export interface Viewport {
  bounds: AreaManifest['bounds'];
  padding: Record<'top' | 'right' | 'bottom' | 'left', number>;
}

export interface CanvasProps {
  scheme: ColorScheme;
  viewport: Viewport;
  /** The camera starts on the viewport, and keeps to it while this is true. */
  isFollowing: boolean;
  /** The user has taken hold of the map. */
  onGrabbed: () => void;
  /** The user has finished moving the map, and this is now its centre. */
  onMoved: (centre: LatLng) => void;
  children: ReactNode;
}

export interface LineProps extends MapLine {
  id: string;
}

export interface MarkerProps {
  at: LatLng;
  anchor: 'center' | 'bottom';
  /** Higher ones cover lower ones. */
  zIndex: number;
  children: ReactElement;
}

/** A map library, reduced to what `AreaMap` draws with. Lines and markers go inside the canvas. */
export interface MapKit {
  Canvas: ComponentType<CanvasProps>;
  Line: ComponentType<LineProps>;
  Marker: ComponentType<MarkerProps>;
}
