import type { FeatureRoutes } from '../../common/index.ts';
import { MoveRideScreen } from './move-ride.screen.tsx';
import { RideScreen } from './ride.screen.tsx';

export const rideRoutes: FeatureRoutes = {
  screens: [
    { name: 'Ride', component: RideScreen, roles: ['parent'], title: 'ride.title' },
    { name: 'MoveRide', component: MoveRideScreen, roles: ['parent'], title: 'ride.move.title' },
  ],
};
