import { MAX_EXTRA_STOPS } from '@homebell/domain';
import { Field, RowGroup } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { type Binding, usePlaceSheet } from '../../common/index.ts';
import { type RouteChoice, stopAt } from './ride-values.ts';
import { AddStopRow, RouteRow } from './route-row.tsx';
import { StopList } from './stop-list.tsx';

/** It belongs in a `ScrollViewContainer`, which lets its stops be dragged. */
export function RouteField({ value, onChange, error }: Binding<RouteChoice>) {
  const { t } = useTranslation('translation', { keyPrefix: 'quickRide.route' });
  const change = (changes: Partial<RouteChoice>) => onChange({ ...value, ...changes });
  const isFull = value.stops.length >= MAX_EXTRA_STOPS;
  const newStop = usePlaceSheet({
    label: t('addStop'),
    value: null,
    onChange: (placeId) => change({ stops: [...value.stops, stopAt(placeId)] }),
  });

  return (
    <Field
      label={t('label')}
      hint={isFull ? t('full', { max: MAX_EXTRA_STOPS }) : undefined}
      error={error}
    >
      <RowGroup>
        <RouteRow
          label={t('pickup')}
          marker="record-circle-outline"
          value={value.pickupId}
          onChange={(pickupId) => change({ pickupId })}
        />
        {value.stops.length > 0 && (
          <StopList value={value.stops} onChange={(stops) => change({ stops })} />
        )}
        {!isFull && <AddStopRow onPress={newStop.open} />}
        <RouteRow
          label={t('destination')}
          marker="map-marker"
          value={value.destinationId}
          onChange={(destinationId) => change({ destinationId })}
        />
      </RowGroup>
      {newStop.sheet}
    </Field>
  );
}
