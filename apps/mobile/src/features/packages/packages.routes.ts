import type { FeatureRoutes } from '../../common/index.ts';
import { MakeUpRideScreen } from './make-up-ride.screen.tsx';
import { PackageScreen } from './package.screen.tsx';

export const packagesRoutes: FeatureRoutes = {
  screens: [
    { name: 'Package', component: PackageScreen, roles: ['parent'], title: 'packages.title' },
    {
      name: 'MakeUpRide',
      component: MakeUpRideScreen,
      roles: ['parent'],
      title: 'packages.makeUp.title',
    },
  ],
};
