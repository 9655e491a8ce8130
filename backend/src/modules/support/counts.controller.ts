import type { QueueCounts } from '@homebell/domain';
import { Controller, Get } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Allow } from '../../common/access/allow.decorator.ts';
import { AlertEntity } from '../alerts/alert.entity.ts';
import { TicketEntity } from '../chat/ticket.entity.ts';
import { DriverEntity } from '../drivers/driver.entity.ts';
import { SosEntity } from '../sos/sos.entity.ts';
import { alertsThatAre } from './alerts/alerts-that-are.ts';

@Controller('support/counts')
@Allow('agent')
export class CountsController {
  constructor(private readonly db: DataSource) {}

  @Get()
  async read(): Promise<QueueCounts> {
    const { manager } = this.db;
    return {
      sos: {
        open: await manager.countBy(SosEntity, { status: 'open' }),
        acknowledged: await manager.countBy(SosEntity, { status: 'acknowledged' }),
      },
      alerts: {
        childWaiting: await manager.countBy(AlertEntity, alertsThatAre('childWaiting')),
        rideTrouble: await manager.countBy(AlertEntity, alertsThatAre('rideTrouble')),
      },
      drivers: { pending: await manager.countBy(DriverEntity, { verificationStatus: 'pending' }) },
      tickets: {
        waiting: await manager.countBy(TicketEntity, { status: 'waiting' }),
        answered: await manager.countBy(TicketEntity, { status: 'answered' }),
      },
    };
  }
}
