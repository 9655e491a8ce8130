import type { FeatureRoutes } from '../../common/index.ts';
import { TodayScreen } from './today.screen.tsx';

export const todayRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Today',
      component: TodayScreen,
      roles: ['driver'],
      title: 'today.title',
      icon: 'car-outline',
      activeIcon: 'car',
    },
  ],
};
