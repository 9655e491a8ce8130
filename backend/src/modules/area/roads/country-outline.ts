import type { AreaManifest } from '@homebell/domain';

const LEFT_HAND_COUNTRIES = new Set(
  `AC AG AI AU BB BD BM BN BS BT BW CC CK CX CY DM FJ FK GB GD GG GY HK ID IE IM IN JE JM JP KE KI
  KN KY LC LK LS MO MS MT MU MV MW MY MZ NA NF NP NR NU NZ PG PK SB SC SG SH SR SZ TA TC TH TK TL
  TO TT TV TZ UG VC VG VI WS ZA ZM ZW`.split(/\s+/),
);

const MARGIN_DEGREES = 0.5;

/**
 * A country's border as OpenStreetMap XML: a rectangle around the area, since a town's extract
 * lacks the real one. Valhalla takes access rules from its code, but the side of the road from a
 * list of names that misses many countries, so every left-hand one goes by a name on that list.
 */
export function countryOutline({ country, bounds }: Pick<AreaManifest, 'country' | 'bounds'>) {
  const name = LEFT_HAND_COUNTRIES.has(country) ? 'England' : country;
  const west = Math.max(-180, bounds[0] - MARGIN_DEGREES).toFixed(5);
  const south = Math.max(-90, bounds[1] - MARGIN_DEGREES).toFixed(5);
  const east = Math.min(180, bounds[2] + MARGIN_DEGREES).toFixed(5);
  const north = Math.min(90, bounds[3] + MARGIN_DEGREES).toFixed(5);
  return `<?xml version="1.0" encoding="UTF-8"?>
<osm version="0.6">
  <node id="1" lat="${south}" lon="${west}"/>
  <node id="2" lat="${south}" lon="${east}"/>
  <node id="3" lat="${north}" lon="${east}"/>
  <node id="4" lat="${north}" lon="${west}"/>
  <way id="1"><nd ref="1"/><nd ref="2"/><nd ref="3"/><nd ref="4"/><nd ref="1"/></way>
  <relation id="1">
    <member type="way" ref="1" role="outer"/>
    <tag k="type" v="boundary"/>
    <tag k="boundary" v="administrative"/>
    <tag k="admin_level" v="2"/>
    <tag k="name" v="${name}"/>
    <tag k="name:en" v="${name}"/>
    <tag k="ISO3166-1" v="${country}"/>
  </relation>
</osm>
`;
}
