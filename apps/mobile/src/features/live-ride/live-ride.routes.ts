import type { FeatureRoutes } from '../../common/index.ts';
import { LiveRideScreen } from './live-ride.screen.tsx';

export const liveRideRoutes: FeatureRoutes = {
  screens: [{ name: 'LiveRide', component: LiveRideScreen, roles: ['parent'] }],
};
