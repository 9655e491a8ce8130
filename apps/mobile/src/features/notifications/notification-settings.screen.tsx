import { useNoticeSettings, useSaveNoticeSettings } from '@homebell/client';
import { SILENCEABLE_KINDS, type SilenceableKind } from '@homebell/domain';
import { Banner, Button, Icon, ListRow, RowGroup, Screen, Section, SwitchRow } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { Problem, QueryView, useUser } from '../../common/index.ts';
import { usePushPermission } from './use-push-permission.ts';

const OPTIONAL = { parent: SILENCEABLE_KINDS, driver: ['chat'] } as const;
const ALWAYS_ON = {
  parent: ['sos', 'noDriver', 'changes'],
  driver: ['offers', 'changes'],
} as const;

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  const settings = useNoticeSettings();
  const save = useSaveNoticeSettings();
  // A switch moves at once, and moves back if the save fails.
  const muted = (save.isPending ? save.variables : settings.data)?.mutedKinds ?? [];

  function turn(kind: SilenceableKind, on: boolean) {
    save.mutate({ mutedKinds: on ? muted.filter((other) => other !== kind) : [...muted, kind] });
  }

  return (
    <Screen
      footer={
        save.isError && <Problem error={save.error} onRetry={() => save.mutate(save.variables)} />
      }
    >
      <AlertsOffBanner />
      <QueryView query={settings}>
        {() => (
          <>
            <Section
              title={t('notifications.settings.optional')}
              note={t('notifications.settings.optionalNote')}
            >
              <RowGroup>
                {OPTIONAL[role].map((kind) => (
                  <SwitchRow
                    key={kind}
                    title={t(`notifications.settings.kinds.${kind}`)}
                    value={!muted.includes(kind)}
                    onChange={(on) => turn(kind, on)}
                  />
                ))}
              </RowGroup>
            </Section>
            <Section
              title={t('notifications.settings.always')}
              note={t('notifications.settings.alwaysNote')}
            >
              <RowGroup>
                {ALWAYS_ON[role].map((topic) => (
                  <ListRow
                    key={topic}
                    title={t(`notifications.settings.${topic}`)}
                    trailing={<Icon name="lock-outline" />}
                  />
                ))}
              </RowGroup>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function AlertsOffBanner() {
  const { t } = useTranslation();
  const { permission, ask } = usePushPermission();
  if (!permission || permission === 'granted') return null;

  const label = t(
    permission === 'denied' ? 'common.openSettings' : 'notifications.invitation.allow',
  );
  return (
    <Banner
      icon="bell-off-outline"
      title={t('notifications.settings.offTitle')}
      message={t('notifications.settings.offMessage')}
    >
      <Button kind="tinted" tone="attention" label={label} onPress={ask} />
    </Banner>
  );
}
