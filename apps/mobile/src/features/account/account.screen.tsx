import { useProfile } from '@homebell/client';
import { formatPhone } from '@homebell/domain';
import { Avatar, type IconName, ListRow, RowGroup, Screen, Section, type Tone } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, useUser } from '../../common/index.ts';
import { DeletionReminder } from '../delete-account/deletion-reminder.tsx';
import type { account } from './account.text.ts';
import { SignOutRow } from './sign-out-row.tsx';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useUser();
  const { refetch } = useProfile();

  return (
    <Screen title={t('account.title')} onRefresh={refetch}>
      {user.deletionRequestedAt !== null && (
        <DeletionReminder requestedAt={user.deletionRequestedAt} />
      )}
      <RowGroup>
        <ListRow
          brief
          leading={<Avatar name={user.name} size={56} />}
          title={user.name}
          subtitle={formatPhone(user.phone)}
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>
      {user.role === 'parent' ? (
        <Section title={t('account.family')}>
          <RowGroup>
            <LinkRow to="Children" icon="human-male-child" />
            <LinkRow to="Places" icon="map-marker-outline" />
            <LinkRow to="Payments" icon="receipt-text-outline" />
          </RowGroup>
        </Section>
      ) : (
        <Section title={t('account.driving')}>
          <RowGroup>
            <LinkRow to="DriverOnboarding" icon="card-account-details-outline" />
          </RowGroup>
        </Section>
      )}
      <Section title={t('account.settings')}>
        <RowGroup>
          <LinkRow to="NotificationSettings" icon="bell-outline" />
          <LinkRow to="SupportChat" icon="headset" />
        </RowGroup>
      </Section>
      <RowGroup>
        <SignOutRow />
        <LinkRow to="DeleteAccount" icon="trash-can-outline" tone="neutral" />
      </RowGroup>
    </Screen>
  );
}

interface LinkRowProps {
  to: keyof typeof account.rows;
  icon: IconName;
  tone?: Tone;
}

function LinkRow({ to, ...look }: LinkRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow {...look} title={t(`account.rows.${to}`)} onPress={() => navigation.navigate(to)} />
  );
}
