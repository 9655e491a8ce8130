import type { Address, Child, Place } from '@homebell/domain';
import type { Stage } from './stage.ts';

export type Addresses = Record<'home' | 'school' | 'club', Address>;

export type Family = Awaited<ReturnType<typeof addFamily>>;

export async function addFamily(stage: Stage, addresses: Addresses, photo: Buffer) {
  const parent = await stage.addPerson('parent', 'Maya Evans');
  const addPlace = (address: Address) => parent.api.post<Place>('/places', address);
  const addChild = (name: string) =>
    parent.api.post<Child>('/children', { name, birthDate: '2018-05-04' });

  const child = await addChild('Ari Evans');
  const form = new FormData();
  form.append('photo', new Blob([Buffer.from(photo)]));
  await parent.api.put(`/children/${child.id}/photo`, form);
  return {
    parent,
    child,
    sibling: await addChild('Noa Evans'),
    childWithNoRides: await addChild('Eli Evans'),
    home: await addPlace(addresses.home),
    school: await addPlace(addresses.school),
    club: await addPlace(addresses.club),
    unusedPlace: await addPlace({ ...addresses.school, label: 'Chess club' }),
  };
}
