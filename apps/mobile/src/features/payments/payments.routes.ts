import type { FeatureRoutes } from '../../common/index.ts';
import { PaymentsScreen } from './payments.screen.tsx';
import { ReceiptScreen } from './receipt.screen.tsx';

export const paymentsRoutes: FeatureRoutes = {
  screens: [
    { name: 'Payments', component: PaymentsScreen, roles: ['parent'], title: 'payments.title' },
    {
      name: 'Receipt',
      component: ReceiptScreen,
      roles: ['parent'],
      title: 'payments.receipt.title',
    },
  ],
};
