import type { FeatureRoutes } from '../../common/index.ts';
import { ShareRideScreen } from './share-ride.screen.tsx';

export const shareRideRoutes: FeatureRoutes = {
  screens: [
    { name: 'ShareRide', component: ShareRideScreen, roles: ['parent'], title: 'shareRide.title' },
  ],
};
