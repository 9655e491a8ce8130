import { useQuery } from '@tanstack/react-query';
import { usePagedList, useWrite } from '../queries/query.hooks.ts';
import { noticesApi } from './notifications.api.ts';

export const useNotices = () => usePagedList(['notifications', 'list'], noticesApi.page);

export const useReadNotices = () => useWrite(noticesApi.readAll, ['notifications']);

export const useNoticeSettings = () =>
  useQuery({ queryKey: ['notifications', 'settings'], queryFn: noticesApi.settings });

export const useSaveNoticeSettings = () =>
  useWrite(noticesApi.saveSettings, ['notifications'], 'noticeSettings');
