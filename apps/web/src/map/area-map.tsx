import { MAP_CREDIT } from '@homebell/ui/map-style';
import { lazy, Suspense } from 'react';
import classes from './map.module.css';
import type { MapContent } from './map.types.ts';
import { NoMap } from './no-map.tsx';

/** A map that fails to download must not take the rest of the page with it. */
const MapCanvas = lazy(() =>
  import('./map-canvas.tsx').then(
    (canvas) => ({ default: canvas.MapCanvas }),
    () => ({ default: NoMap }),
  ),
);

/** Fills its parent. MapLibre is most of a page's weight, so it loads once the rest is drawn. */
export function AreaMap(content: MapContent) {
  return (
    <div className={classes.frame}>
      <Suspense>
        <MapCanvas {...content} />
      </Suspense>
      <span className={classes.credit}>{MAP_CREDIT}</span>
    </div>
  );
}
