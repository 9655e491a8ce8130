import type { FeatureRoutes } from '../../common/index.ts';
import { AccountScreen } from './account.screen.tsx';
import { ProfileScreen } from './profile.screen.tsx';

export const accountRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Account',
      component: AccountScreen,
      roles: ['parent', 'driver'],
      title: 'account.title',
      icon: 'account-circle-outline',
      activeIcon: 'account-circle',
    },
  ],
  screens: [
    {
      name: 'Profile',
      component: ProfileScreen,
      roles: ['parent', 'driver'],
      title: 'account.profile.title',
    },
  ],
};
