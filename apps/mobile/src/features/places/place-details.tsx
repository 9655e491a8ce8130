import type { LatLng, Place } from '@homebell/domain';
import { Button, Chip, Column, Row, RowGroup, Screen, TextField } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DraftNote, LeaveGuard, SubmitButton } from '../../common/index.ts';
import { AreaMap } from '../../device/map/area-map.tsx';
import { DeletePlace } from './delete-place.tsx';
import type { usePlaceForm } from './use-place-form.ts';

interface PlaceDetailsProps {
  form: ReturnType<typeof usePlaceForm>;
  point: LatLng;
  place?: Place;
  saved: Place[];
  onMovePin: () => void;
  onSearch: () => void;
}

export function PlaceDetails({
  form,
  point,
  place,
  saved,
  onMovePin,
  onSearch,
}: PlaceDetailsProps) {
  const { t } = useTranslation();
  const usualLabels = [t('places.form.home'), t('places.form.school')];
  const freeLabels = usualLabels.filter((usual) => !saved.some(({ label }) => label === usual));

  return (
    <Screen footer={<SubmitButton form={form} label={t('common.save')} />}>
      <DraftNote form={form} />
      <RowGroup>
        <View>
          <AreaMap
            still
            label={t('places.form.map')}
            stops={[
              {
                ...point,
                kind: 'dropoff',
                label: form.values.label.trim() || t('places.form.unnamed'),
              },
            ]}
            style={styles.map}
          />
          <Row gap="none">
            <Button
              grow
              kind="text"
              icon="map-marker-outline"
              label={t('places.form.movePin')}
              onPress={onMovePin}
            />
            <Button
              grow
              kind="text"
              icon="magnify"
              label={t('places.form.searchAgain')}
              onPress={onSearch}
            />
          </Row>
        </View>
      </RowGroup>
      <Column gap="xs">
        <TextField
          {...form.field('label')}
          label={t('places.form.label')}
          autoCapitalize="words"
          autoComplete="off"
        />
        {!place && freeLabels.length > 0 && (
          <Row gap="sm">
            {freeLabels.map((label) => (
              <Chip
                key={label}
                label={label}
                selected={label === form.values.label}
                onPress={() => form.set({ label })}
              />
            ))}
          </Row>
        )}
      </Column>
      <TextField
        {...form.field('addressText')}
        label={t('places.form.address')}
        hint={t('places.form.addressHint')}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      {place && <DeletePlace place={place} />}
      {!form.keepsDraft && <LeaveGuard form={form} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 176 },
});
