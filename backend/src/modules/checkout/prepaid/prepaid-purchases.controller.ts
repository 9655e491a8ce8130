import type { Purchase } from '@homebell/domain';
import { Body, Controller, Post } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { PrepaidProvider } from '../../balances/prepaid.provider.ts';
import { Orders } from '../../payments/orders.service.ts';
import { PrepaidPurchaseDto } from './prepaid-purchase.dto.ts';

/** What the production app's `Billing.purchase` calls. */
@Controller('balance/purchases')
@Allow('parent')
export class PrepaidPurchasesController {
  constructor(
    private readonly orders: Orders,
    private readonly prepaid: PrepaidProvider,
  ) {}

  @Post()
  async buy(@Caller() parent: Member, @Body() { orderId }: PrepaidPurchaseDto): Promise<Purchase> {
    const { amountMinor } = await this.orders.read(parent.id, orderId);
    return this.prepaid.purchase({ orderId, parentId: parent.id, amountMinor });
  }
}
