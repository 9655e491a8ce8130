import type { FeatureRoutes } from '../../common/index.ts';
import { DriverOnboardingScreen } from './driver-onboarding.screen.tsx';

export const driverOnboardingRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'DriverOnboarding',
      component: DriverOnboardingScreen,
      roles: ['driver'],
      title: 'driverOnboarding.title',
    },
  ],
};
