import type { EarningsWeek } from '@homebell/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { WeekDto } from './earnings.dto.ts';
import { Earnings } from './earnings.service.ts';

@Controller('driver/earnings')
@Allow('driver')
export class EarningsController {
  constructor(private readonly earnings: Earnings) {}

  @Get()
  readWeek(@Caller() driver: Member, @Query() { date }: WeekDto): Promise<EarningsWeek> {
    return this.earnings.readWeek(driver.id, date);
  }
}
