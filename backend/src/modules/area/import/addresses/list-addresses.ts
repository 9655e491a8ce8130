import { findTextProblem, metresBetween, TEXT_RULES } from '@homebell/domain';
import { ADDRESS_KINDS, type PublicAddress } from '../../addresses/address-file.ts';
import { toWords } from '../../addresses/words.ts';
import type { OsmFeature } from '../osm/osm-feature.ts';
import { AddressWriter } from './address-writer.ts';
import { joinStreets } from './join-streets.ts';
import { isStreet, surveySurroundings } from './surroundings.ts';

const VENUE_TAGS = [
  'amenity',
  'building',
  'club',
  'healthcare',
  'leisure',
  'office',
  'shop',
  'tourism',
];

/** A school is often mapped twice or more: as its grounds, its building and a point. */
const SAME_PLACE_METRES = 200;

function isHouse({ tags }: OsmFeature): boolean {
  const house = tags['addr:housenumber'] ?? tags['addr:housename'];
  return Boolean(house && (tags['addr:street'] ?? tags['addr:place']));
}

function isVenue({ tags }: OsmFeature): boolean {
  return Boolean(tags.name) && (tags.railway === 'station' || VENUE_TAGS.some((key) => tags[key]));
}

const canBeSaved = ({ label, addressText }: PublicAddress) =>
  !findTextProblem(label, TEXT_RULES.placeLabel) &&
  !findTextProblem(addressText, TEXT_RULES.address);

const byProminence = (a: PublicAddress, b: PublicAddress) =>
  ADDRESS_KINDS.indexOf(a.kind) - ADDRESS_KINDS.indexOf(b.kind) ||
  a.label.length - b.label.length ||
  a.label.localeCompare(b.label, 'en') ||
  b.addressText.length - a.addressText.length;

function withoutRepeats(addresses: PublicAddress[]): PublicAddress[] {
  const kept = new Map<string, PublicAddress[]>();
  return addresses.filter((address) => {
    const name = toWords(address.label).join(' ');
    const namesakes = kept.get(name) ?? [];
    if (namesakes.some((other) => metresBetween(address, other) < SAME_PLACE_METRES)) return false;
    kept.set(name, [...namesakes, address]);
    return true;
  });
}

/** Every school, street, venue and house, the most prominent first. */
export function listAddresses(features: OsmFeature[], country: string): PublicAddress[] {
  const writer = new AddressWriter(country, surveySurroundings(features));
  const streets = joinStreets(features.filter(isStreet));
  const addresses = [
    ...streets.map(({ tags, position }) => writer.street(tags, position)),
    ...features.filter(isVenue).map((feature) => writer.venue(feature)),
    ...features.filter(isHouse).map((feature) => writer.house(feature)),
  ];
  return withoutRepeats(addresses.filter(canBeSaved).sort(byProminence));
}
