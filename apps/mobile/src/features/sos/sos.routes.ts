import type { FeatureRoutes } from '../../common/index.ts';
import { SosCourier } from './sos-courier.tsx';
import { SosScreen } from './sos.screen.tsx';

export const sosRoutes: FeatureRoutes = {
  screens: [{ name: 'Sos', component: SosScreen, roles: ['parent', 'driver'], title: 'sos.title' }],
  background: [{ component: SosCourier, roles: ['parent', 'driver'] }],
};
