import { useChildren, usePlaces } from '@homebell/client';
import { stopsThrough } from '@homebell/domain';
import { corners, Field, Screen, Segments, space } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollViewContainer } from 'react-native-reorderable-list';
import { both, ChildPicker, DraftNote, QueryScreen, type ScreenProps } from '../../common/index.ts';
import { SlotFields } from '../../common/pickup-times/slot-fields.tsx';
import { AreaMap } from '../../device/map/area-map.tsx';
import { FareFooter } from './fare-footer.tsx';
import { RouteField } from './route-field.tsx';
import { type QuickRide, type QuickRideSources, useQuickRide } from './use-quick-ride.ts';
import { useSentDraft } from './use-sent-draft.ts';

export function QuickRideScreen({ route }: ScreenProps<'QuickRide'>) {
  const household = both(useChildren(), usePlaces());
  const sentDraft = useSentDraft();

  return (
    <QueryScreen query={sentDraft.isKnown ? household : { ...household, data: undefined }}>
      {([family, places]) => (
        <RideForm
          household={{ family, places }}
          suggestion={route.params ?? {}}
          sentDraft={sentDraft}
        />
      )}
    </QueryScreen>
  );
}

function RideForm(sources: QuickRideSources) {
  const { t } = useTranslation();
  const ride = useQuickRide(sources);
  const { form, change, along, quote } = ride;

  return (
    <Screen scroll={false} footer={<FareFooter ride={ride} />}>
      <ScrollViewContainer contentContainerStyle={styles.content}>
        <DraftNote form={form} />
        <ChildPicker {...form.field('childId')} onChange={(childId) => change({ childId })} />
        <RouteField
          value={ride.route}
          error={form.field('route').error}
          onChange={(route) => change({ route })}
        />
        <When ride={ride} />
        {along.length > 0 && (
          <AreaMap
            still
            label={t('quickRide.map')}
            stops={stopsThrough(along)}
            route={quote.data?.polyline}
            style={styles.map}
          />
        )}
      </ScrollViewContainer>
    </Screen>
  );
}

function When({ ride }: { ride: QuickRide }) {
  const { form, slot, quote, order, change, changeSlot } = ride;
  const { t } = useTranslation('translation', { keyPrefix: 'quickRide.when' });
  const { timing, later } = form.values;
  const options = (['now', 'later'] as const).map((value) => ({ value, label: t(value) }));
  const hint = t(timing === 'now' ? 'nowHint' : 'routeFirst');

  return (
    <>
      <Field label={t('label')} hint={slot ? undefined : hint}>
        <Segments
          label={t('label')}
          options={options}
          value={timing}
          onChange={(chosen) => change({ timing: chosen })}
        />
      </Field>
      {slot && (
        <SlotFields
          slot={slot}
          value={later}
          onChange={changeSlot}
          hidesOutage={quote.isError || order.isError}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  map: { height: 220, borderRadius: corners.card },
});
