import type { FeatureRoutes } from '../../common/index.ts';
import { DriverRideScreen } from './driver-ride.screen.tsx';

export const driverRideRoutes: FeatureRoutes = {
  screens: [{ name: 'DriverRide', component: DriverRideScreen, roles: ['driver'] }],
};
