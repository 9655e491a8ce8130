import type { FeatureRoutes } from '../../common/index.ts';
import { HistoryScreen } from './history.screen.tsx';
import { PastRideScreen } from './past-ride.screen.tsx';

export const historyRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'History',
      component: HistoryScreen,
      roles: ['parent'],
      title: 'history.title',
      icon: 'clock-time-four-outline',
      activeIcon: 'clock-time-four',
    },
  ],
  screens: [
    { name: 'PastRide', component: PastRideScreen, roles: ['parent'], title: 'history.pastRide' },
  ],
};
