import { type Notification, type NotificationKind, toWallTime } from '@homebell/domain';
import { Card, Column, type IconName, IconTile, Pill, Row, Text, type Tone } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useArea } from '../../common/index.ts';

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
  const { time } = toWallTime(notice.sentAt, useArea().timeZone);
  // A newer server may send kinds that this version of the app doesn't know.
  const [icon, tone] = LOOKS[notice.kind] ?? ['bell-outline', 'neutral'];

  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Column gap="none" grow>
          <Text variant="strong">{notice.title}</Text>
          <Text variant="caption" ink="quiet">
            {notice.body}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end">
          <Text variant="caption" ink="quiet">
            {time}
          </Text>
          {!notice.read && <Pill tone="action" label={t('notifications.unread')} />}
        </Column>
      </Row>
    </Card>
  );
}
