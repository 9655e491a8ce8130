import type { FeatureRoutes } from '../../common/index.ts';
import { ChangeTimesScreen } from './change-times.screen.tsx';

export const changeTimesRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'ChangeTimes',
      component: ChangeTimesScreen,
      roles: ['parent'],
      title: 'changeTimes.title',
    },
  ],
};
