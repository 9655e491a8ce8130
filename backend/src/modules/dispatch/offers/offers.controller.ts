import type { Offer, Page, RideDetail } from '@homebell/domain';
import { Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { onlyPage } from '../../../common/paging/read-page.ts';
import { RideReader } from '../../rides/ride-reader.service.ts';
import { Answers } from './answers.service.ts';
import { Offers } from './offers.service.ts';

@Controller()
@Allow('driver')
export class OffersController {
  constructor(
    private readonly offers: Offers,
    private readonly answers: Answers,
    private readonly reader: RideReader,
  ) {}

  @Get('driver/offers')
  async list(@Caller() driver: Member): Promise<Page<Offer>> {
    return onlyPage(await this.offers.list(driver.id));
  }

  @Post('rides/:id/accept')
  @HttpCode(HttpStatus.OK)
  async accept(@Caller() driver: Member, @IdParam('ride') id: string): Promise<RideDetail> {
    await this.answers.accept(driver, id);
    return this.reader.read(driver, id);
  }

  @Post(['rides/:id/decline', 'rides/:id/hand-back'])
  @HttpCode(HttpStatus.NO_CONTENT)
  turnDown(@Caller() driver: Member, @IdParam('ride') id: string): Promise<void> {
    return this.answers.turnDown(driver, id);
  }
}
