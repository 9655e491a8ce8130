import type { LocalTime, TimingMode } from '@homebell/domain';
import { Column, Field, Row, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem } from '../queries/problem.tsx';
import { TimeTile, UNKNOWN_TIME } from './time-tile.tsx';
import { type Itinerary, useTiming, type WantedTime } from './wanted-time.ts';

interface TimingFieldProps {
  label: string;
  itinerary: Itinerary;
  value: WantedTime;
  onChange: (wanted: WantedTime) => void;
  earliestPickup?: LocalTime;
}

/** Sets a ride's time by its pickup or by its arrival, and shows the drop-off to expect. */
export function TimingField({
  label,
  itinerary,
  value,
  onChange,
  earliestPickup,
}: TimingFieldProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'times' });
  const { pickup, dropOff, isLoading, refusal, pick } = useTiming(itinerary, value);
  const { arriveBy } = value;

  const tileFor = (mode: TimingMode, time = '') => ({
    'aria-label': `${t(`named.${mode}`, { name: label })} ${time}`.trim(),
    onPress: () =>
      void pick(mode, label, earliestPickup).then((picked) => picked && onChange(picked)),
  });

  function describeDropOff() {
    if (!dropOff) return isLoading ? t('working') : undefined;
    if (!arriveBy) return t('dropOff', { time: dropOff });
    return t(dropOff > arriveBy ? 'dropOffLate' : 'dropOffInTime', { time: dropOff });
  }

  return (
    <Column gap="sm">
      <Field label={label} hint={describeDropOff()}>
        <Row gap="sm" align="stretch">
          <TimeTile {...tileFor('pickUpAt', pickup)} chosen={!arriveBy}>
            <Text variant="small" ink="quiet">
              {t('modes.pickUpAt')}
            </Text>
            <Text variant="heading" role={undefined} ink={arriveBy ? 'plain' : 'action'}>
              {pickup ?? UNKNOWN_TIME}
            </Text>
          </TimeTile>
          <TimeTile {...tileFor('arriveBy', arriveBy)} chosen={!!arriveBy}>
            <Text variant="small" ink="quiet">
              {t(arriveBy ? 'modes.arriveBy' : 'orArriveBy')}
            </Text>
            <Text
              variant={arriveBy ? 'heading' : 'strong'}
              role={undefined}
              ink="action"
              align="center"
            >
              {arriveBy ?? t('unset')}
            </Text>
          </TimeTile>
        </Row>
      </Field>
      <Problem error={refusal} />
    </Column>
  );
}
