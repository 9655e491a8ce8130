import type { Notification, NotificationKind } from '@homebell/domain';
import {
  Card,
  Column,
  corners,
  type IconName,
  IconTile,
  Row,
  space,
  Text,
  themedStyles,
  type Tone,
} from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../common/index.ts';

const LOOKS: Partial<Record<NotificationKind, [IconName, Tone]>> = {
  assigned: ['account-check-outline', 'action'],
  arriving: ['car-outline', 'live'],
  arrived: ['map-marker-check-outline', 'live'],
  pickedUp: ['seatbelt', 'live'],
  droppedOff: ['flag-checkered', 'done'],
  late: ['clock-alert-outline', 'attention'],
  driverLate: ['clock-alert-outline', 'attention'],
  runningLate: ['clock-alert-outline', 'attention'],
  driverChanged: ['account-switch-outline', 'attention'],
  handedBack: ['account-switch-outline', 'neutral'],
  noDriver: ['car-off', 'attention'],
  childAbsent: ['account-question-outline', 'attention'],
  cancelled: ['calendar-remove-outline', 'neutral'],
  sos: ['alarm-light-outline', 'danger'],
  chat: ['message-text-outline', 'action'],
  renewed: ['autorenew', 'done'],
  renewalNeeded: ['autorenew', 'attention'],
  refunded: ['cash-refund', 'done'],
  balance: ['wallet-outline', 'action'],
  rideClash: ['calendar-alert', 'attention'],
  offer: ['car-outline', 'action'],
  startReminder: ['alarm', 'attention'],
  wentOffline: ['power', 'attention'],
  verification: ['card-account-details-outline', 'action'],
};

export function NoticeCard({ notice, onPress }: { notice: Notification; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { time } = useFormat();
  // A newer server may send kinds that this version of the app doesn't know.
  const [icon, tone] = LOOKS[notice.kind] ?? ['bell-outline', 'neutral'];

  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column gap="none" grow>
          <Row gap="sm" align="flex-start">
            <Text variant="strong" grow>
              {notice.title}
            </Text>
            <Row gap="xs">
              {!notice.read && (
                <View role="img" aria-label={t('notifications.unread')} style={styles.unread} />
              )}
              <Text variant="caption" ink={notice.read ? 'quiet' : 'action'}>
                {time(notice.sentAt)}
              </Text>
            </Row>
          </Row>
          <Text variant="caption" ink="quiet">
            {notice.body}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  unread: {
    width: space.sm,
    height: space.sm,
    borderRadius: corners.round,
    backgroundColor: palette.action.strong,
  },
}));
