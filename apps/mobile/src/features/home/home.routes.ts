import { useFreshQueries } from '@homebell/client';
import type { FeatureRoutes } from '../../common/index.ts';
import { HomeScreen } from './home.screen.tsx';

/** The account's socket, which lets every screen change with no refresh. */
function FreshQueries() {
  useFreshQueries();
  return null;
}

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
  background: [{ component: FreshQueries, roles: ['parent', 'driver'] }],
};
