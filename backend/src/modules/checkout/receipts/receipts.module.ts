import { Module } from '@nestjs/common';
import { PaymentsModule } from '../../payments/payments.module.ts';
import { ReceiptsController } from './receipts.controller.ts';
import { Receipts } from './receipts.service.ts';

@Module({ imports: [PaymentsModule], controllers: [ReceiptsController], providers: [Receipts] })
export class ReceiptsModule {}
