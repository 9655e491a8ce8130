import type { FeatureRoutes } from '../../common/index.ts';
import { SearchingScreen } from './searching.screen.tsx';

export const searchingRoutes: FeatureRoutes = {
  screens: [
    { name: 'Searching', component: SearchingScreen, roles: ['parent'], title: 'quickRide.title' },
  ],
};
