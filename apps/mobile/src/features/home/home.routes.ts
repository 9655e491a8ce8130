import type { FeatureRoutes } from '../../common/index.ts';
import { HomeScreen } from './home.screen.tsx';

export const homeRoutes: FeatureRoutes = {
  tabs: [
    {
      name: 'Home',
      component: HomeScreen,
      roles: ['parent'],
      title: 'home.title',
      icon: 'home-outline',
      activeIcon: 'home',
    },
  ],
};
