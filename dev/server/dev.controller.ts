import { Allow } from '@homebell/backend/common/access/allow.decorator';
import { notFound, refused } from '@homebell/backend/common/errors/api.error';
import { onlyPage } from '@homebell/backend/common/paging/read-page';
import { Clock } from '@homebell/backend/infra/clock/clock';
import { PaymentProvider } from '@homebell/backend/infra/payments/payment.provider';
import { PushGateway } from '@homebell/backend/infra/push/push.gateway';
import { SmsGateway } from '@homebell/backend/infra/sms/sms.gateway';
import { Sweeper } from '@homebell/backend/infra/sweeps/sweeper';
import { PaymentEntity } from '@homebell/backend/modules/payments/payment.entity';
import type { Instant, Purchase, SignIn } from '@homebell/domain';
import { Body, Controller, Get, HttpCode, HttpStatus, Inject, Post, Query } from '@nestjs/common';
import { differenceInSeconds } from 'date-fns';
import { DataSource } from 'typeorm';
import { ClockJumpDto, FlaggedPurchaseDto, SmsFilterDto, TestUserDto } from './dev.dto.ts';
import { JumpingClock } from './stand-ins/jumping-clock.ts';
import { LastingPayments } from './stand-ins/lasting-payments.ts';
import { PushRecorder } from './stand-ins/push-recorder.ts';
import { SmsInbox } from './stand-ins/sms-inbox.ts';
import { TestUsers } from './test-users.service.ts';

/** The clock runs on, so an instant that has only just passed still means "now". */
const JUST_PASSED_SECONDS = 60;

const digitsOf = (phone: string) => phone.replace(/\D/g, '');

@Controller('dev')
@Allow('anyone')
export class DevController {
  constructor(
    @Inject(Clock) private readonly clock: JumpingClock,
    @Inject(SmsGateway) private readonly sms: SmsInbox,
    @Inject(PushGateway) private readonly push: PushRecorder,
    @Inject(PaymentProvider) private readonly payments: LastingPayments,
    private readonly db: DataSource,
    private readonly sweeper: Sweeper,
    private readonly testUsers: TestUsers,
  ) {}

  @Get('sms')
  listMessages(@Query() { phone }: SmsFilterDto) {
    const messages = this.sms.messages.toReversed();
    return onlyPage(messages.filter((sms) => !phone || digitsOf(sms.phone) === digitsOf(phone)));
  }

  @Get('pushes')
  listPushes() {
    return onlyPage(this.push.pushes.toReversed());
  }

  @Post('purchases')
  async purchase(@Body() { orderId, approve }: FlaggedPurchaseDto): Promise<Purchase> {
    const order = await this.db.manager.findOneBy(PaymentEntity, { id: orderId });
    if (!order) throw notFound('order');
    const { amountMinor, currency } = order;
    return this.payments.purchase({ orderId, amountMinor, currency }, approve);
  }

  @Post('clock')
  @HttpCode(HttpStatus.OK)
  async jump(@Body() { now }: ClockJumpDto): Promise<{ now: Instant }> {
    if (differenceInSeconds(this.clock.now(), now) > JUST_PASSED_SECONDS) {
      const message = `The clock only jumps forward, and it is ${this.clock.now().toISOString()}.`;
      throw refused({ code: 'inThePast', message });
    }
    // What is due already, such as the offer for a ride just paid for, belongs before the jump.
    await this.sweeper.catchUp();
    await this.clock.jumpTo(new Date(now));
    await this.sweeper.catchUp();
    return { now: this.clock.now().toISOString() };
  }

  @Post('users')
  addUser(@Body() user: TestUserDto): Promise<SignIn> {
    return this.testUsers.signIn(user);
  }
}
