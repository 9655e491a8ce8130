import type { FeatureRoutes } from '../../common/index.ts';
import { DeleteAccountScreen } from './delete-account.screen.tsx';

export const deleteAccountRoutes: FeatureRoutes = {
  screens: [
    {
      name: 'DeleteAccount',
      component: DeleteAccountScreen,
      roles: ['parent', 'driver'],
      title: 'deleteAccount.title',
    },
  ],
};
