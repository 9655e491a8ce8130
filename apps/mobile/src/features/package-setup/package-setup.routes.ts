import type { FeatureRoutes } from '../../common/index.ts';
import { PackageSetupScreen } from './package-setup.screen.tsx';

export const packageSetupRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'PackageSetup',
      component: PackageSetupScreen,
      roles: ['parent'],
      title: 'packageSetup.title',
    },
  ],
};
