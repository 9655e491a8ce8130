import { usePlaces } from '@homebell/client';
import type { Address, LatLng } from '@homebell/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { GoBack, QueryScreen, type ScreenProps } from '../../common/index.ts';
import { AddressSearch } from './address-search.tsx';
import { PinDrop } from './pin-drop.tsx';
import { PlaceDetails } from './place-details.tsx';
import { type PlaceFormSubject, usePlaceForm } from './use-place-form.ts';

export function PlaceFormScreen({ route }: ScreenProps<'PlaceForm'>) {
  const { placeId, newId, label } = route.params ?? {};
  return (
    <QueryScreen query={usePlaces()}>
      {(saved) => {
        const place = saved.find(({ id }) => id === placeId);
        if (placeId && !place) return <GoBack />;
        return <PlaceForm place={place} saved={saved} givenId={newId} givenLabel={label} />;
      }}
    </QueryScreen>
  );
}

type Detour = { to: 'search' } | { to: 'pin'; from: LatLng | null };

/** Starts with the search, and shows the details once there is a position. */
function PlaceForm(subject: PlaceFormSubject) {
  const form = usePlaceForm(subject);
  const { point, label } = form.values;
  const [detour, setDetour] = useState<Detour | null>(null);
  const [foundLabel, setFoundLabel] = useState('');
  const dropPin = (from: LatLng | null) => setDetour({ to: 'pin', from });

  // Back ends a detour, and not the form.
  usePreventRemove(detour !== null, () => setDetour(null));

  function takeAddress(found: Address) {
    const hasOwnLabel = label !== '' && label !== foundLabel;
    form.set({
      point: found,
      addressText: found.addressText,
      label: hasOwnLabel ? label : found.label,
    });
    setFoundLabel(found.label);
    setDetour(null);
  }

  function takePin(pinned: LatLng) {
    form.set({ point: pinned });
    setDetour(null);
  }

  if (detour?.to === 'pin') return <PinDrop from={detour.from} onDone={takePin} />;
  if (detour || !point) {
    return <AddressSearch onPick={takeAddress} onDropPin={(at) => dropPin(at ?? point)} />;
  }
  return (
    <PlaceDetails
      form={form}
      point={point}
      place={subject.place}
      saved={subject.saved}
      onMovePin={() => dropPin(point)}
      onSearch={() => setDetour({ to: 'search' })}
    />
  );
}
