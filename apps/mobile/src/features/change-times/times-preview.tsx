import { formatLocalDate, FREE_CHANGE_MINUTES, type TimesPreview } from '@homebell/domain';
import { Column, Icon, ListRow, Row, RowGroup, Section, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../common/index.ts';

/** The preview in a line, for beside the button. */
export function PreviewSummary({ preview, renews }: { preview: TimesPreview; renews: boolean }) {
  const { t } = useTranslation('translation', { keyPrefix: 'changeTimes.summary' });
  const { moving, staying } = preview;
  const sentences = [
    t('moving', { count: moving.length }),
    staying.length > 0 && t('staying', { count: staying.length }),
    renews && t('renewals'),
  ];
  return (
    <Text announced variant="caption" align="center">
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}

/** The few rides that stay come first, since they are the surprise. */
export function PreviewLists({ preview: { moving, staying } }: { preview: TimesPreview }) {
  const { t } = useTranslation();
  return (
    <>
      {staying.length > 0 && (
        <Section title={t('changeTimes.staying')}>
          <RowGroup>
            {staying.map(({ rideId, date, time, type, reason }) => (
              <ListRow
                key={rideId}
                title={formatLocalDate(date)}
                subtitle={[
                  t(`times.legs.${type}`),
                  t(`changeTimes.reasons.${reason}`, { minutes: FREE_CHANGE_MINUTES }),
                ].join(' · ')}
                trailing={<Text variant="strong">{time}</Text>}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {moving.length > 0 && (
        <Section title={t('changeTimes.moving')}>
          <RowGroup>
            {moving.map((ride) => (
              <ListRow
                key={ride.rideId}
                title={formatLocalDate(ride.date)}
                subtitle={t(`times.legs.${ride.type}`)}
                trailing={<NewTime ride={ride} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

function NewTime({ ride }: { ride: TimesPreview['moving'][number] }) {
  const { t } = useTranslation();
  const { time, newTime } = ride;
  const arrival = t('times.arrives', { time: useFormat().time(ride.plannedEndAt) });
  return (
    <Column
      accessible
      role="group"
      aria-label={t('changeTimes.move', { time, newTime, arrival })}
      gap="none"
      align="flex-end"
      style={styles.newTime}
    >
      <Row gap="xs" justify="flex-end" wrap>
        <Text ink="quiet">{time}</Text>
        <Icon name="arrow-right" size={16} />
        <Text variant="strong" ink="action">
          {newTime}
        </Text>
      </Row>
      <Text variant="caption" ink="quiet" align="right">
        {arrival}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  newTime: { maxWidth: '45%' },
});
