import type { ListedPayment, Page } from '@homebell/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { PageDto } from '../../../common/paging/page.dto.ts';
import { PaymentHistory } from './payment-history.service.ts';

@Controller('payments')
@Allow('parent')
export class PaymentHistoryController {
  constructor(private readonly history: PaymentHistory) {}

  @Get()
  list(@Caller() parent: Member, @Query() page: PageDto): Promise<Page<ListedPayment>> {
    return this.history.list(parent.id, page);
  }
}
