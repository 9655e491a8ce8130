import { Module } from '@nestjs/common';
import { PaymentsModule } from '../../payments/payments.module.ts';
import { PaymentHistoryController } from './payment-history.controller.ts';
import { PaymentHistory } from './payment-history.service.ts';
import { ReceiptsController } from './receipts.controller.ts';
import { Receipts } from './receipts.service.ts';

@Module({
  imports: [PaymentsModule],
  controllers: [PaymentHistoryController, ReceiptsController],
  providers: [PaymentHistory, Receipts],
})
export class ReceiptsModule {}
