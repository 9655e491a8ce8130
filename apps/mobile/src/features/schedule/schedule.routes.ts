import type { FeatureRoutes } from '../../common/index.ts';
import { ScheduleScreen } from './schedule.screen.tsx';

export const scheduleRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Schedule',
      component: ScheduleScreen,
      roles: ['parent'],
      title: 'schedule.title',
      icon: 'calendar-month-outline',
      activeIcon: 'calendar-month',
    },
  ],
};
