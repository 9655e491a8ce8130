import type { PaymentMatches, SupportPaymentDetail } from '@homebell/domain';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { RefundDto, SearchDto } from '../support.dto.ts';
import { PaymentDesk } from './payment-desk.service.ts';

@Controller('support/payments')
@Allow('agent')
export class PaymentDeskController {
  constructor(private readonly desk: PaymentDesk) {}

  @Get()
  search(@Query() search: SearchDto): Promise<PaymentMatches> {
    return this.desk.search(search);
  }

  @Get(':id')
  read(@IdParam('payment') id: string): Promise<SupportPaymentDetail> {
    return this.desk.read(id);
  }

  @Post(':id/refunds')
  async refund(
    @Caller() agent: Member,
    @IdParam('payment') id: string,
    @Body() input: RefundDto,
  ): Promise<SupportPaymentDetail> {
    await this.desk.refund(agent, id, input);
    return this.desk.read(id);
  }
}
