import 'maplibre-gl/dist/maplibre-gl.css';
import { RouteLine } from '@homebell/domain';
import { mapStyle } from '@homebell/ui/map-style';
import { boundsAround, CAMERA_MOVE_MS } from '@homebell/ui/map/viewport';
import { palettes } from '@homebell/ui/tokens';
import { useColorScheme } from '@mantine/hooks';
import { mdiCrosshairsGps } from '@mdi/js';
import { Map, type MapRef } from '@vis.gl/react-maplibre';
import { addProtocol, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import { Protocol } from 'pmtiles';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { Icon } from '../common/parts.tsx';
import { MovingCar, Pin, Route } from './map-parts.tsx';
import classes from './map.module.css';
import type { MapContent } from './map.types.ts';
import { NoMap } from './no-map.tsx';

setWorkerUrl(workerUrl);
addProtocol('pmtiles', new Protocol().tile);

const SOURCES = {
  tilesUrl: `${location.origin}/map/tiles.pmtiles`,
  glyphsUrl: `${location.origin}/map/glyphs`,
};

/** Room for the pins' labels. */
const padding = 72;

/** The camera keeps everything in view until someone takes hold of the map. */
export function MapCanvas({ pins, route, car, fillsPage }: MapContent) {
  const scheme = useColorScheme(undefined, { getInitialValueInEffect: false });
  const style = useMemo(() => mapStyle({ ...SOURCES, scheme }), [scheme]);
  const line = useMemo(() => (route ? new RouteLine(route) : null), [route]);
  const color = palettes[scheme].action.strong;

  const [map, setMap] = useState<MapRef | null>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [isBroken, setIsBroken] = useState(false);
  const bounds = boundsAround([...pins, ...(line?.slice(0) ?? []), ...(car ? [car] : [])]);
  const [west, south, east, north] = bounds;
  const follow = useCallback(() => {
    const move = { padding, duration: CAMERA_MOVE_MS, linear: true };
    if (isFollowing) map?.fitBounds([west, south, east, north], move);
  }, [map, isFollowing, west, south, east, north]);
  useEffect(follow, [follow]);

  if (isBroken) return <NoMap />;
  return (
    <Map
      ref={setMap}
      mapStyle={style}
      style={{ position: 'absolute' }}
      initialViewState={{ bounds, fitBoundsOptions: { padding } }}
      attributionControl={false}
      cooperativeGestures={!fillsPage}
      dragRotate={false}
      touchPitch={false}
      // An error with no map behind it means that none could be made, as happens without WebGL.
      onError={({ target, error }) => (target ? console.error(error) : setIsBroken(true))}
      onResize={follow}
      onMoveStart={({ originalEvent }) => originalEvent && setIsFollowing(false)}
    >
      <Route id="route" line={line} fromMetres={0} color={color} opacity={0.25} />
      {car && <MovingCar car={car} line={line} routeColor={color} />}
      {pins.map((pin, index) => (
        <Pin key={index} pin={pin} middleLng={(west + east) / 2} />
      ))}
      {!isFollowing && (
        <button
          aria-label="Recentre the map"
          className={classes.recentre}
          onClick={() => setIsFollowing(true)}
        >
          <Icon path={mdiCrosshairsGps} size={24} />
        </button>
      )}
    </Map>
  );
}
