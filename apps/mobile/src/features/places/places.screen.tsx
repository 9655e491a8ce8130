import { usePlaces } from '@homebell/client';
import { MAX_PLACES } from '@homebell/domain';
import { Button, ListRow, RowGroup, Screen, StateMessage } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { QueryView, type ScreenProps } from '../../common/index.ts';
import { restOfAddress } from '../../common/rides/rest-of-address.ts';

export function PlacesScreen({ navigation }: ScreenProps<'Places'>) {
  const { t } = useTranslation();
  const query = usePlaces();
  const footer = query.data && (
    <Button
      icon="plus"
      label={t('places.add')}
      disabledReason={
        query.data.length < MAX_PLACES ? null : t('places.full', { count: MAX_PLACES })
      }
      onPress={() => navigation.navigate('PlaceForm')}
    />
  );

  return (
    <Screen footer={footer} onRefresh={query.refetch}>
      <QueryView
        query={query}
        empty={
          <StateMessage
            icon="map-marker-outline"
            title={t('places.empty.title')}
            message={t('places.empty.message')}
          />
        }
      >
        {(places) => (
          <RowGroup>
            {places.map((place) => (
              <ListRow
                key={place.id}
                brief
                icon="map-marker-outline"
                title={place.label}
                subtitle={restOfAddress(place)}
                onPress={() => navigation.navigate('PlaceForm', { placeId: place.id })}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}
