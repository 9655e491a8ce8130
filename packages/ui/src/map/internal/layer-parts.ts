import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export const SOURCE = 'area';

/** Picks features from the tiles. `area:import` gives them their layers and kinds. */
export function featuresOf(layer: string, ...kinds: string[]) {
  const filter: ExpressionSpecification = ['in', ['get', 'kind'], ['literal', kinds]];
  return { source: SOURCE, 'source-layer': layer, filter };
}

/** A size that grows smoothly from one whole zoom level to the next. */
export function byZoom(sizes: Record<number, number>): ExpressionSpecification {
  const stops = Object.entries(sizes).flatMap(([zoom, size]) => [Number(zoom), size]);
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];
}
