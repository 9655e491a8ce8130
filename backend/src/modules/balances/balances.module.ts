import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { BalancesController } from './balances.controller.ts';
import { Balances } from './balances.service.ts';
import { OwnBalanceController } from './own-balance.controller.ts';

@Module({
  imports: [NotificationsModule],
  controllers: [BalancesController, OwnBalanceController],
  providers: [Balances],
})
export class BalancesModule {}
