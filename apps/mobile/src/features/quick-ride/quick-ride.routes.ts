import type { FeatureRoutes } from '../../common/index.ts';
import { QuickRideScreen } from './quick-ride.screen.tsx';

export const quickRideRoutes: FeatureRoutes = {
  screens: [
    { name: 'QuickRide', component: QuickRideScreen, roles: ['parent'], title: 'quickRide.title' },
  ],
};
