import { useAddressSearch } from '@homebell/client';
import type { Address, LatLng } from '@homebell/domain';
import { Banner, ListRow, RowGroup, Screen, TextField } from '@homebell/ui';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem, QueryView } from '../../common/index.ts';
import { restOfAddress } from '../../common/rides/rest-of-address.ts';
import { useMyLocation } from './use-my-location.tsx';

const TYPING_PAUSE_MS = 250;

interface AddressSearchProps {
  onPick: (address: Address) => void;
  onDropPin: (at?: LatLng) => void;
}

export function AddressSearch({ onPick, onDropPin }: AddressSearchProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = useAddressSearch(useAfterPause(typed.trim()));
  const isSearching = typed.trim() !== '';
  const { locate, isLocating, setback } = useMyLocation(onDropPin);

  return (
    <Screen>
      <TextField
        label={t('places.search.label')}
        placeholder={t('places.search.placeholder')}
        icon="magnify"
        value={typed}
        onChange={setTyped}
        autoFocus
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        clearButtonMode="while-editing"
      />
      {isSearching && <Problem error={search.error} onRetry={() => void search.refetch()} />}
      {isSearching && !search.error && (
        <QueryView
          query={search}
          empty={<Banner tone="neutral" message={t('places.search.nothing')} />}
        >
          {(found) => (
            <RowGroup>
              {found.map((address, index) => (
                <ListRow
                  key={index}
                  brief
                  icon="map-marker-outline"
                  tone="neutral"
                  title={address.label}
                  subtitle={restOfAddress(address)}
                  onPress={() => onPick(address)}
                />
              ))}
            </RowGroup>
          )}
        </QueryView>
      )}
      {!isSearching && setback}
      <RowGroup>
        {!isSearching && (
          <ListRow
            icon="crosshairs-gps"
            title={t('places.search.locate')}
            subtitle={t(isLocating ? 'places.search.locating' : 'places.search.locateWhy')}
            onPress={locate}
          />
        )}
        <ListRow
          icon="map-marker-plus-outline"
          title={t('places.search.dropPin')}
          onPress={() => onDropPin()}
        />
      </RowGroup>
    </Screen>
  );
}

function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
