import { isOpenStatus, type RideDetail } from '@homebell/domain';
import { Button, Column, Icon, Row, space, TARGET_SIZE, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useAppNavigation, useFormat } from '../../common/index.ts';
import { RideTimeline } from '../../common/rides/ride-timeline.tsx';
import { timelineSteps } from '../../common/rides/timeline-steps.ts';

interface TimelineToggleProps {
  ride: RideDetail;
  isOpen: boolean;
  onPress: () => void;
}

/** While the timeline is put away, this gives its latest step. */
export function TimelineToggle({ ride, isOpen, onPress }: TimelineToggleProps) {
  const { t } = useTranslation();
  const { time } = useFormat();
  const latest = timelineSteps(ride)
    .filter((step) => step.at)
    .pop();

  return (
    <TouchableRipple role="button" aria-expanded={isOpen} onPress={onPress}>
      <Row gap="sm" style={styles.toggle}>
        <Text variant="label">{t('liveRide.timeline')}</Text>
        <Text variant="caption" ink="quiet" align="right" numberOfLines={1} grow>
          {!isOpen && latest?.at && `${latest.label} · ${time(latest.at)}`}
        </Text>
        <Icon name={isOpen ? 'chevron-down' : 'chevron-up'} />
      </Row>
    </TouchableRipple>
  );
}

export function PanelTimeline({ ride }: { ride: RideDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Column gap="sm" style={styles.steps}>
      <RideTimeline ride={ride} />
      {isOpenStatus(ride.status) && (
        <Button
          kind="text"
          label={t('liveRide.details')}
          onPress={() => navigation.navigate('Ride', { rideId: ride.id })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TARGET_SIZE, paddingHorizontal: space.lg },
  steps: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
