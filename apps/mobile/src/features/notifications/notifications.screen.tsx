import { useNotices, useReadNotices } from '@homebell/client';
import { Column, Screen, Section, StateMessage } from '@homebell/ui';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList, useFormat, useUser } from '../../common/index.ts';
import { NoticeCard } from './notice-card.tsx';
import { useOpenNotice } from './use-open-notice.ts';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  const { day } = useFormat();
  const notices = useNotices();
  const openNotice = useOpenNotice();
  useReadOnLeaving(notices.data?.some((notice) => !notice.read) ?? false);

  return (
    <Screen scroll={false}>
      <PagedList
        query={notices}
        empty={
          <StateMessage
            icon="bell-outline"
            title={t('notifications.empty.title')}
            message={t(`notifications.empty.${role}`)}
          />
        }
      >
        {(notice, previous) => (
          <Column gap="sm">
            {(!previous || day(previous.sentAt) !== day(notice.sentAt)) && (
              <Section title={day(notice.sentAt)} />
            )}
            <NoticeCard notice={notice} onPress={() => openNotice(notice)} />
          </Column>
        )}
      </PagedList>
    </Screen>
  );
}

/** New notices keep their mark for as long as they are being read. */
function useReadOnLeaving(hasUnread: boolean) {
  const { mutate: readAll } = useReadNotices();
  useFocusEffect(
    useCallback(() => (hasUnread ? () => readAll() : undefined), [hasUnread, readAll]),
  );
}
