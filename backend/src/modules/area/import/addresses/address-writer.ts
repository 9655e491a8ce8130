import { type LatLng, metresBetween } from '@homebell/domain';
import type { PublicAddress } from '../../addresses/address-file.ts';
import { isSchool, type OsmFeature, type Tags } from '../osm/osm-feature.ts';
import { middleOf, pointsOf } from '../osm/shapes.ts';
import type { Surroundings } from './surroundings.ts';

/** These write "12 High Street". The rest write "Via Roma 12". */
const NUMBER_FIRST_COUNTRIES =
  'AE AU CA DZ FR GB GG GH HK IE IM IN JE KE LK LU MA MC MT MY NG NZ PH PK SA SG TH TN US VN ZA';

const OTHER_NAME_TAG = /^((alt|short|official|old|loc)_name|name:[a-z]{2})$/;

const tidy = (text: string) => text.replace(/\s+/g, ' ').trim();

const joinParts = (parts: (string | undefined)[], separator: string) =>
  tidy([...new Set(parts.filter(Boolean))].join(separator));

const roundDegrees = (degrees: number) => Number(degrees.toFixed(6));

/** Words houses, venues and streets as the addresses that people search for. */
export class AddressWriter {
  constructor(
    private readonly country: string,
    private readonly surroundings: Surroundings,
  ) {}

  house(feature: OsmFeature): PublicAddress {
    const { tags } = feature;
    const label = joinParts([tags['addr:housename'], this.streetLine(tags)], ', ');
    return this.address('house', label, [label], tags, middleOf(pointsOf(feature)));
  }

  venue(feature: OsmFeature): PublicAddress {
    const { tags } = feature;
    const position = this.stoppingPoint(feature);
    const line = this.streetLine(tags) ?? this.surroundings.streetNear(position)?.name ?? tags.name;
    const kind = isSchool(feature) ? 'school' : 'venue';
    return this.address(kind, tags.name ?? '', [line], tags, position);
  }

  street(tags: Tags, position: LatLng): PublicAddress {
    const lines = [tags.name, this.surroundings.districtNear(position)?.name];
    return this.address('street', tags.name ?? '', lines, tags, position);
  }

  private streetLine(tags: Tags): string | undefined {
    const street = tags['addr:street'] ?? tags['addr:place'];
    const number = tags['addr:housenumber'];
    if (!street || !number) return street;
    const isNumberFirst = NUMBER_FIRST_COUNTRIES.includes(this.country);
    return isNumberFirst ? `${number} ${street}` : `${street} ${number}`;
  }

  /** A driver must get close to a stop, so wide grounds are met at their edge, by a road. */
  private stoppingPoint(feature: OsmFeature): LatLng {
    const { roadNear } = this.surroundings;
    const outline = pointsOf(feature);
    const middle = middleOf(outline);
    if (roadNear(middle)) return middle;
    outline.sort((a, b) => metresBetween(a, middle) - metresBetween(b, middle));
    return outline.find((corner) => roadNear(corner)) ?? middle;
  }

  private address(
    kind: PublicAddress['kind'],
    label: string,
    lines: (string | undefined)[],
    tags: Tags,
    position: LatLng,
  ): PublicAddress {
    const district = tags['addr:suburb'] ?? this.surroundings.districtNear(position)?.name;
    const nearestTown = this.surroundings.townNear(position)?.name;
    const postcode = tags['addr:postcode'];
    const otherNames = Object.keys(tags)
      .filter((key) => OTHER_NAME_TAG.test(key))
      .map((key) => tags[key]);
    return {
      kind,
      label: tidy(label),
      addressText: joinParts([...lines, tags['addr:city'] ?? nearestTown, postcode], ', '),
      keywords: joinParts([...otherNames, district, nearestTown, postcode?.replace(' ', '')], ' '),
      lat: roundDegrees(position.lat),
      lng: roundDegrees(position.lng),
    };
  }
}
