import type { Payment } from '@homebell/domain';
import { Controller, Get } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { IdParam } from '../../common/input/id-param.decorator.ts';
import { Orders } from './orders.service.ts';
import { presentPayment } from './payment.view.ts';

@Controller('payments')
@Allow('parent')
export class PaymentsController {
  constructor(private readonly orders: Orders) {}

  @Get(':id')
  async read(@Caller() parent: Member, @IdParam('order') id: string): Promise<Payment> {
    return presentPayment(await this.orders.read(parent.id, id));
  }
}
