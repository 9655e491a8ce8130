import type { FeatureRoutes } from '../../common/index.ts';
import { NotificationSettingsScreen } from './notification-settings.screen.tsx';
import { NotificationsScreen } from './notifications.screen.tsx';
import { PushListener } from './push-listener.ts';

export const notificationsRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'Notifications',
      component: NotificationsScreen,
      roles: ['parent', 'driver'],
      title: 'notifications.title',
    },
    {
      name: 'NotificationSettings',
      component: NotificationSettingsScreen,
      roles: ['parent', 'driver'],
      title: 'notifications.settings.title',
    },
  ],
  background: [{ component: PushListener, roles: ['parent', 'driver'] }],
};
