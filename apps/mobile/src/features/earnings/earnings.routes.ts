import type { FeatureRoutes } from '../../common/index.ts';
import { EarningsScreen } from './earnings.screen.tsx';

export const earningsRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Earnings',
      component: EarningsScreen,
      roles: ['driver'],
      title: 'earnings.title',
      icon: 'wallet-outline',
      activeIcon: 'wallet',
    },
  ],
};
