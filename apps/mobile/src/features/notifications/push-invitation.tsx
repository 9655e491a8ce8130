import { Button, Card, Column, IconTile, Row, Text } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { createUserStore, useUser } from '../../common/index.ts';
import { usePushPermission } from './use-push-permission.ts';

const useInvitation = createUserStore('pushInvitation', { isDeclined: false });

/** Explains alerts before the system asks, which it does only once. */
export function PushInvitation() {
  const { t } = useTranslation();
  const { role } = useUser();
  const { permission, ask } = usePushPermission();
  const { isDeclined } = useInvitation();
  if (permission !== 'askable' || isDeclined) return null;

  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon="bell-ring-outline" tone="attention" />
        <Column gap="none" grow>
          <Text variant="strong">{t(`notifications.invitation.${role}.title`)}</Text>
          <Text variant="caption" ink="quiet">
            {t(`notifications.invitation.${role}.message`)}
          </Text>
        </Column>
      </Row>
      <Row gap="sm">
        <Button
          kind="text"
          tone="neutral"
          label={t('common.notNow')}
          onPress={() => void useInvitation.setState({ isDeclined: true })}
        />
        <Button grow kind="tinted" label={t('notifications.invitation.allow')} onPress={ask} />
      </Row>
    </Card>
  );
}
