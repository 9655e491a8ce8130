import { type LatLng, metresBetween } from '@homebell/domain';
import { boundsAround } from '@homebell/ui/map/viewport';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useArea } from '../../common/session/signed-in.context.ts';
import type { Viewport } from './map.types.ts';

export interface MapInsets {
  top?: number;
  bottom?: number;
}

interface MapFrame extends MapInsets {
  height: number;
}

/** Room for a stop's label, which sits above its point. */
const MARGIN = { top: 76, side: 68, bottom: 32 };
const NO_MARGIN = { top: 0, side: 0, bottom: 0 };
const LEAST_FOCUS_HEIGHT = 64;
const SAME_SPOT_METRES = 2;

/** Where other views leave only a strip of the map, whole margins would zoom it out to the county. */
function marginWithin(freeHeight: number) {
  const spare = Math.max(0, freeHeight - LEAST_FOCUS_HEIGHT);
  const bottom = Math.min(MARGIN.bottom, spare / 2);
  return { ...MARGIN, top: Math.min(MARGIN.top, spare - bottom), bottom };
}

/** The camera keeps `focus` in view until the user takes hold of the map. */
export function useCamera(
  focus: LatLng[],
  { height, top = 0, bottom = 0 }: MapFrame,
  onPinMoved?: (point: LatLng) => void,
) {
  const area = useArea();
  const [isFollowing, setFollowing] = useState(true);
  const isCentred = onPinMoved !== undefined || focus.length === 1;
  const [west, south, east, north] = focus.length > 0 ? boundsAround(focus) : area.bounds;

  const viewport = useMemo((): Viewport => {
    const margin = isCentred ? NO_MARGIN : marginWithin(height - top - bottom);
    const padding = {
      top: top + margin.top,
      right: margin.side,
      bottom: bottom + margin.bottom,
      left: margin.side,
    };
    return { bounds: [west, south, east, north], padding };
  }, [west, south, east, north, height, top, bottom, isCentred]);

  // A pin goes to a new focus, such as a search result, but not to the echo of its own move.
  const pin = useRef<LatLng | null>(null);
  const [lat, lng] = [(south + north) / 2, (west + east) / 2];
  useEffect(() => {
    if (pin.current && metresBetween(pin.current, { lat, lng }) > SAME_SPOT_METRES) {
      setFollowing(true);
    }
  }, [lat, lng]);

  return {
    viewport,
    isFollowing,
    follow: () => setFollowing(true),
    onGrabbed: () => setFollowing(false),
    onMoved: (centre: LatLng) => {
      if (!onPinMoved) return;
      pin.current = centre;
      onPinMoved(centre);
    },
  };
}
