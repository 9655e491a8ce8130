import { erasureTime, type Instant } from '@homebell/domain';
import { Banner } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../common/index.ts';
import { useDeadline } from '../../common/time/use-deadline.ts';

/** Says that the account is about to go, and leads to where it can be kept. */
export function DeletionReminder({ requestedAt }: { requestedAt: Instant }) {
  const { t } = useTranslation('translation', { keyPrefix: 'deleteAccount.pending' });
  const navigation = useAppNavigation();
  const deadline = useDeadline(erasureTime(requestedAt));
  return (
    <Banner
      title={t('title')}
      message={t('reminder', { deadline })}
      action={{ label: t('review'), onPress: () => navigation.navigate('DeleteAccount') }}
    />
  );
}
