import type { Tags } from '../osm/osm-feature.ts';

/** The map style, in packages/ui, draws these layers by their features' `kind`. */
export const LAYERS = ['land', 'water', 'waterway', 'building', 'road', 'label'] as const;

export interface Placement {
  layer: (typeof LAYERS)[number];
  kind: string;
  minZoom: number;
}

/** For each tag, the values that match. One matching tag is enough. */
type TagPatterns = Record<string, string>;

function rule(layer: Placement['layer'], kind: string, minZoom: number, patterns: TagPatterns) {
  const tests = Object.entries(patterns).map(([key, values]) => ({
    key,
    pattern: new RegExp(`^(${values})$`),
  }));
  const matches = (tags: Tags) => tests.some(({ key, pattern }) => pattern.test(tags[key] ?? ''));
  return { layer, kind, minZoom, matches };
}

/** In each list, the first rule that matches wins. */
export const OUTLINE_RULES = [
  rule('building', 'building', 14, { building: '(?!no$).+' }),
  rule('water', 'water', 0, { natural: 'water', waterway: 'riverbank|dock', landuse: 'reservoir' }),
  rule('land', 'school', 12, { amenity: 'school|kindergarten|college|university' }),
  rule('land', 'pitch', 13, { leisure: 'pitch|playground|track' }),
  rule('land', 'wood', 9, { natural: 'wood|scrub', landuse: 'forest' }),
  rule('land', 'park', 10, {
    leisure: 'park|garden|golf_course|common',
    landuse: 'grass|recreation_ground|village_green|cemetery|allotments',
    natural: 'grassland|heath|wetland',
  }),
  rule('land', 'sand', 11, { natural: 'beach|sand' }),
  rule('land', 'built', 9, { landuse: 'residential|retail|commercial|industrial' }),
];

export const LINE_RULES = [
  rule('road', 'motorway', 0, { highway: 'motorway|trunk' }),
  rule('road', 'main', 7, { highway: 'primary|secondary' }),
  rule('road', 'through', 10, { highway: 'tertiary|.+_link' }),
  rule('road', 'street', 11, { highway: 'residential|unclassified|living_street|road' }),
  rule('road', 'service', 14, { highway: 'service|pedestrian|busway' }),
  rule('road', 'path', 15, { highway: 'footway|path|cycleway|steps|track|bridleway' }),
  rule('road', 'rail', 10, { railway: 'rail|light_rail' }),
  rule('waterway', 'river', 8, { waterway: 'river|canal' }),
  rule('waterway', 'stream', 14, { waterway: 'stream' }),
];

export const LABEL_RULES = [
  rule('label', 'town', 0, { place: 'city|town' }),
  rule('label', 'district', 11, { place: 'suburb|quarter|village|hamlet' }),
  rule('label', 'school', 13, { amenity: 'school|kindergarten|college' }),
  rule('label', 'park', 14, { leisure: 'park|nature_reserve', natural: 'wood' }),
  rule('label', 'venue', 15, {
    amenity: 'library|community_centre|hospital|theatre|arts_centre|university|place_of_worship',
    leisure: 'sports_centre|stadium|swimming_pool|dance|ice_rink',
    railway: 'station',
    tourism: 'museum',
  }),
];

export const HOUSE_NUMBER: Placement = { layer: 'label', kind: 'number', minZoom: 15 };
