import { useNotices } from '@homebell/client';
import { IconButton } from '@homebell/ui';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../common/index.ts';

export function NoticeBell() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasUnread = useNotices().data?.some((notice) => !notice.read);
  return (
    <IconButton
      raised
      icon="bell-outline"
      dot={hasUnread}
      label={t(hasUnread ? 'notifications.bellUnread' : 'notifications.title')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
