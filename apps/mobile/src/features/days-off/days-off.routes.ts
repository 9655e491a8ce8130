import type { FeatureRoutes } from '../../common/index.ts';
import { DaysOffScreen } from './days-off.screen.tsx';

export const daysOffRoutes: FeatureRoutes = {
  screens: [
    { name: 'DaysOff', component: DaysOffScreen, roles: ['parent'], title: 'daysOff.title' },
  ],
};
