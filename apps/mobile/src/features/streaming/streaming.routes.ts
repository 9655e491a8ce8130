import type { FeatureRoutes } from '../../common/index.ts';
import { PositionKeeper } from './position-keeper.tsx';
import { StreamKeeper } from './stream-keeper.tsx';

export const streamingRoutes: FeatureRoutes = {
  background: [
    { component: StreamKeeper, roles: ['driver'] },
    { component: PositionKeeper, roles: ['driver'] },
  ],
};
