import { usePlaces } from '@homebell/client';
import { BottomSheet, Button, ChoiceRow, SheetRows } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/use-app-navigation.ts';
import { QueryView } from '../queries/query-view.tsx';
import { usePickAdded } from './use-pick-added.ts';

export interface PlaceChoice {
  label: string;
  /** The place's id. */
  value: string | null;
  onChange: (placeId: string) => void;
  /** Offers "None" too. */
  onClear?: () => void;
  /** The name that a new place starts with, such as "Home". */
  newLabel?: string;
}

/** A sheet of the saved places. With none saved yet, `open` goes straight to adding one. */
export function usePlaceSheet({ label, value, onChange, onClear, newLabel }: PlaceChoice) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const places = usePlaces();
  const idForNewPlace = usePickAdded(places.data, onChange);
  const [visible, setVisible] = useState(false);

  const closeAnd = (act: () => void) => () => {
    setVisible(false);
    act();
  };
  const add = () => navigation.navigate('PlaceForm', { newId: idForNewPlace(), label: newLabel });
  const open = () => (places.data?.length === 0 ? add() : setVisible(true));

  const sheet = (
    <BottomSheet
      visible={visible}
      title={label}
      onClose={() => setVisible(false)}
      footer={
        <Button
          kind="tinted"
          icon="plus"
          label={t('common.pickers.addPlace')}
          onPress={closeAnd(add)}
        />
      }
    >
      <QueryView query={places}>
        {(saved) => (
          <SheetRows>
            {saved.map((place) => (
              <ChoiceRow
                key={place.id}
                brief
                icon="map-marker-outline"
                title={place.label}
                subtitle={place.addressText}
                selected={place.id === value}
                onPress={closeAnd(() => onChange(place.id))}
              />
            ))}
            {onClear && (
              <ChoiceRow
                icon="map-marker-off-outline"
                tone="neutral"
                title={t('common.pickers.noPlace')}
                selected={value === null}
                onPress={closeAnd(onClear)}
              />
            )}
          </SheetRows>
        )}
      </QueryView>
    </BottomSheet>
  );
  return { open, sheet, place: places.data?.find(({ id }) => id === value) };
}
