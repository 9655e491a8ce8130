import { Module } from '@nestjs/common';
import { PrepaidProvider } from '../../balances/prepaid.provider.ts';
import { PaymentsModule } from '../../payments/payments.module.ts';
import { CheckoutModule } from '../checkout.module.ts';
import { PrepaidPurchasesController } from './prepaid-purchases.controller.ts';
import { UnconfirmedPurchasesSweep } from './unconfirmed-purchases.sweep.ts';

/** Mounted by an entry point whose payment provider is `PrepaidProvider`. */
@Module({
  imports: [CheckoutModule, PaymentsModule],
  controllers: [PrepaidPurchasesController],
  providers: [PrepaidProvider, UnconfirmedPurchasesSweep],
})
export class PrepaidCheckoutModule {}
