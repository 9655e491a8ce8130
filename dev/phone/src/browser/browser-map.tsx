/// <reference types="expo/types/global" />
import 'maplibre-gl/dist/maplibre-gl.css';
import type {
  CanvasProps,
  LineProps,
  MapKit,
  MarkerProps,
} from '@homebell/mobile/device/map/map.types.ts';
import { mapStyle } from '@homebell/ui/map-style';
import { lineLayer } from '@homebell/ui/map/line-layer';
import { CAMERA_MOVE_MS } from '@homebell/ui/map/viewport';
import { Layer, Map, type MapRef, Marker as LibreMarker, Source } from '@vis.gl/react-maplibre';
import { addProtocol, setWorkerUrl } from 'maplibre-gl';
import { Protocol } from 'pmtiles';
import { useEffect, useMemo, useState } from 'react';

function Line(line: LineProps) {
  const { data, layer } = lineLayer(line);
  return (
    <Source id={line.id} type="geojson" data={data}>
      <Layer id={line.id} {...layer} />
    </Source>
  );
}

function Marker({ at, anchor, zIndex, children }: MarkerProps) {
  return (
    <LibreMarker
      longitude={at.lng}
      latitude={at.lat}
      anchor={anchor}
      style={{ zIndex }}
      subpixelPositioning
    >
      {children}
    </LibreMarker>
  );
}

/** maplibre-gl, drawing the phone's style from the server's copy of the same tiles and glyphs. */
export function createBrowserMap(serverUrl: string): MapKit {
  setWorkerUrl('/maplibre-gl-worker.mjs');
  addProtocol('pmtiles', new Protocol().tile);
  const tilesUrl = `${serverUrl}/map/tiles.pmtiles`;
  const glyphsUrl = `${serverUrl}/map/glyphs`;

  function Canvas({ scheme, viewport, isFollowing, onGrabbed, onMoved, children }: CanvasProps) {
    const style = useMemo(() => mapStyle({ tilesUrl, glyphsUrl, scheme }), [scheme]);
    const [map, setMap] = useState<MapRef | null>(null);
    const { bounds, padding } = viewport;

    useEffect(() => {
      if (isFollowing) map?.fitBounds(bounds, { padding, duration: CAMERA_MOVE_MS, linear: true });
    }, [map, isFollowing, bounds, padding]);

    return (
      <Map
        ref={setMap}
        mapStyle={style}
        style={{ position: 'absolute', isolation: 'isolate' }}
        initialViewState={{ bounds, fitBoundsOptions: { padding } }}
        attributionControl={false}
        dragRotate={false}
        touchPitch={false}
        onMoveStart={({ originalEvent }) => {
          if (originalEvent) onGrabbed();
        }}
        onMoveEnd={({ originalEvent, viewState }) => {
          if (originalEvent) onMoved({ lat: viewState.latitude, lng: viewState.longitude });
        }}
      >
        {children}
      </Map>
    );
  }

  return { Canvas, Line, Marker };
}
