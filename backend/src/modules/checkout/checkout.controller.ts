import type { Payment } from '@homebell/domain';
import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { presentPayment } from '../payments/payment.view.ts';
import { Checkout } from './checkout.service.ts';
import { ConfirmationDto } from './confirmation.dto.ts';

@Controller('payments')
@Allow('parent')
export class CheckoutController {
  constructor(private readonly checkout: Checkout) {}

  @Post('confirm')
  @HttpCode(HttpStatus.OK)
  async confirm(@Caller() parent: Member, @Body() input: ConfirmationDto): Promise<Payment> {
    return presentPayment(await this.checkout.confirm(parent.id, input));
  }
}
