import type { AppRole } from '../common/session/signed-in.context.ts';
import * as featureRoutes from './feature-routes.ts';
import type { FeatureRoutes, TabParams } from './route.types.ts';

const TAB_ORDER: (keyof TabParams)[] = [
  'Home',
  'Schedule',
  'History',
  'Today',
  'Earnings',
  'Account',
];

/** Everything that the features offer to one role. */
export function routesFor(role: AppRole): Required<FeatureRoutes> {
  const features: FeatureRoutes[] = Object.values(featureRoutes);
  const isForRole = (route: { roles: AppRole[] }) => route.roles.includes(role);
  return {
    tabs: features
      .flatMap(({ tabs = [] }) => tabs.filter(isForRole))
      .sort((a, b) => TAB_ORDER.indexOf(a.name) - TAB_ORDER.indexOf(b.name)),
    screens: features.flatMap(({ screens = [] }) => screens.filter(isForRole)),
    background: features.flatMap(({ background = [] }) => background.filter(isForRole)),
  };
}
