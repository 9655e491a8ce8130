import type { Notification, NotificationSettings, Page, PushToken } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const noticesApi = {
  page: (cursor?: string) => http.get<Page<Notification>>('/notifications', { cursor }),
  readAll: () => http.post('/notifications/read'),
  settings: () => http.get<NotificationSettings>('/notifications/settings'),
  saveSettings: (settings: NotificationSettings) =>
    http.put<NotificationSettings>('/notifications/settings', settings),
  registerPhone: (token: PushToken) => http.put('/notifications/push-token', token),
};
