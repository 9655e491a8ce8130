import type { FeatureRoutes } from '../../common/index.ts';
import { PaymentScreen } from './payment.screen.tsx';
import { PurchaseCourier } from './purchase-courier.tsx';

export const checkoutRoutes: FeatureRoutes = {
  screens: [
    { name: 'Payment', component: PaymentScreen, roles: ['parent'], title: 'checkout.title' },
  ],
  background: [{ component: PurchaseCourier, roles: ['parent'] }],
};
