import type { PublicAddress } from '@homebell/backend/modules/area/addresses/address-file';
import { type Address, type AreaManifest, type LatLng, metresBetween } from '@homebell/domain';
import type { ApiCaller } from '../simulator/api-caller.ts';
import { LANDMARKS } from '../town/landmarks.ts';

export type FamilyPlaces = Record<'home' | 'school' | 'otherSchool' | 'club', Address>;

const SCHOOL_METRES = 1800;
const OTHER_SCHOOL_METRES = 1200;
const CLUB_METRES = 900;
const NEIGHBOURING_DRIVER_METRES = 600;
const MAX_TRIES = 20;

/** Chooses where the demo's family lives and its drivers wait, in whatever area was imported. */
export async function choosePlaces(api: ApiCaller, area: AreaManifest, addresses: PublicAddress[]) {
  const unused = new Set(addresses);
  const isRoundTrip = (from: LatLng, to: LatLng) =>
    api.post('/route', { points: [from, to, from] }).then(
      () => true,
      () => false,
    );

  /** The address of a kind, or else the street, that is nearest to `metres` away from a point. */
  async function pick(kind: PublicAddress['kind'], from: LatLng, metres: number, home?: LatLng) {
    const miss = (address: Address) => Math.abs(metresBetween(from, address) - metres);
    const nearest = (wanted: string) =>
      [...unused]
        .filter((address) => address.kind === wanted)
        .sort((a, b) => miss(a) - miss(b))
        .slice(0, MAX_TRIES);
    for (const address of [...nearest(kind), ...nearest('street')]) {
      if (!(await isRoundTrip(home ?? address, address))) continue;
      unused.delete(address);
      return address;
    }
    throw new Error('The area has too few streets for the demo.');
  }

  /** In a real town the home is a whole street, so that no demo child lives at a real address. */
  async function pickFamilyPlaces(): Promise<FamilyPlaces> {
    const home = await pick('street', area.center, 0);
    return {
      home,
      school: await pick('school', home, SCHOOL_METRES, home),
      otherSchool: await pick('school', home, OTHER_SCHOOL_METRES, home),
      club: { ...(await pick('street', home, CLUB_METRES, home)), label: 'Swimming club' },
    };
  }

  const isSampleTown = addresses.some((address) => metresBetween(address, LANDMARKS.home) === 0);
  const family = isSampleTown ? LANDMARKS : await pickFamilyPlaces();
  const { home } = family;

  const [west, south, east, north] = area.bounds;
  const quarters = [south, north].flatMap((lat) =>
    [west, east].map((lng) => ({
      lat: (lat + area.center.lat) / 2,
      lng: (lng + area.center.lng) / 2,
    })),
  );
  const bases = [
    await pick('street', home, NEIGHBOURING_DRIVER_METRES, home),
    await pick('street', family.school, NEIGHBOURING_DRIVER_METRES, home),
  ];
  for (const quarter of quarters) bases.push(await pick('street', quarter, 0, home));
  return { family, bases };
}
