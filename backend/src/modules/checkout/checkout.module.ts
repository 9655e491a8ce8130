import { Module } from '@nestjs/common';
import { PackagesModule } from '../packages/packages.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { RidesModule } from '../rides/rides.module.ts';
import { CheckoutController } from './checkout.controller.ts';
import { Checkout } from './checkout.service.ts';
import { ReceiptsModule } from './receipts/receipts.module.ts';

@Module({
  imports: [PackagesModule, PaymentsModule, ReceiptsModule, RidesModule],
  controllers: [CheckoutController],
  providers: [Checkout],
  exports: [Checkout],
})
export class CheckoutModule {}
