import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { Confirmations } from './confirmations.service.ts';
import { Orders } from './orders.service.ts';
import { PaymentsController } from './payments.controller.ts';
import { Refunds } from './refunds.service.ts';
import { RefundsSweep } from './refunds.sweep.ts';

@Module({
  imports: [NotificationsModule],
  controllers: [PaymentsController],
  providers: [Orders, Confirmations, Refunds, RefundsSweep],
  exports: [Orders, Confirmations, Refunds],
})
export class PaymentsModule {}
