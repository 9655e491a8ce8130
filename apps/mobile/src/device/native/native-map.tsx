import { mapStyle } from '@homebell/ui/map-style';
import { lineLayer } from '@homebell/ui/map/line-layer';
import { CAMERA_MOVE_MS } from '@homebell/ui/map/viewport';
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map,
  Marker as LibreMarker,
} from '@maplibre/maplibre-react-native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { CanvasProps, LineProps, MapKit, MarkerProps } from '../map/map.types.ts';
import { useBundledMap } from './bundled-map.ts';

function Canvas({ scheme, viewport, isFollowing, onGrabbed, onMoved, children }: CanvasProps) {
  const sources = useBundledMap();
  const style = useMemo(
    () => sources && JSON.stringify(mapStyle({ ...sources, scheme })),
    [sources, scheme],
  );
  const duration = useReducedMotion() ? 0 : CAMERA_MOVE_MS;
  const camera = useRef<CameraRef>(null);
  const [firstViewport] = useState(viewport);
  const [isLoaded, setLoaded] = useState(false);
  // Android doesn't count the zoom that follows a double tap as the user's doing.
  const wasTouched = useRef(false);

  useEffect(() => {
    if (!isLoaded || !isFollowing) return;
    const { bounds, padding } = viewport;
    wasTouched.current = false;
    camera.current?.fitBounds(bounds, { padding, duration, easing: 'ease' });
  }, [isLoaded, isFollowing, viewport, duration]);

  if (!style) return null;
  return (
    <Map
      mapStyle={style}
      // Android can't round the corners of the default surface, or slide it with its screen.
      androidView="texture"
      attribution={false}
      logo={false}
      touchPitch={false}
      touchRotate={false}
      onDidFinishLoadingStyle={() => setLoaded(true)}
      onTouchStart={() => (wasTouched.current = true)}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction || wasTouched.current) onGrabbed();
      }}
      onRegionDidChange={({ nativeEvent }) => {
        const [lng, lat] = nativeEvent.center;
        if (nativeEvent.userInteraction || wasTouched.current) onMoved({ lat, lng });
      }}
    >
      <Camera ref={camera} initialViewState={firstViewport} />
      {children}
    </Map>
  );
}

function Line(line: LineProps) {
  const { data, layer } = lineLayer(line);
  return (
    <GeoJSONSource id={line.id} data={data}>
      <Layer id={line.id} {...layer} />
    </GeoJSONSource>
  );
}

function Marker({ at, anchor, zIndex, children }: MarkerProps) {
  return (
    <LibreMarker lngLat={[at.lng, at.lat]} anchor={anchor} style={{ zIndex }}>
      {children}
    </LibreMarker>
  );
}

export const nativeMap: MapKit = { Canvas, Line, Marker };
