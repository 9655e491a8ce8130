import { Allow } from '@homebell/backend/common/access/allow.decorator';
import { onlyPage } from '@homebell/backend/common/paging/read-page';
import { Clock } from '@homebell/backend/infra/clock/clock';
import type { Instant } from '@homebell/domain';
import { Body, Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { LOGINS } from './cast.ts';
import { NextRideDto } from './demo.dto.ts';
import { Demo } from './demo.service.ts';
import { FastForward } from './fast-forward.service.ts';

@Controller('dev')
@Allow('anyone')
export class DemoController {
  constructor(
    private readonly clock: Clock,
    private readonly demo: Demo,
    private readonly fastForward: FastForward,
  ) {}

  @Get('logins')
  listLogins() {
    return onlyPage(LOGINS);
  }

  @Post('school-run')
  @HttpCode(HttpStatus.OK)
  async skipToSchoolRun(): Promise<{ now: Instant }> {
    await this.demo.goToSchoolRun();
    return { now: this.clock.now().toISOString() };
  }

  @Post('next-ride')
  @HttpCode(HttpStatus.OK)
  async skipToNextRide(@Body() { userId }: NextRideDto): Promise<{ now: Instant }> {
    await this.fastForward.toNextRide(userId);
    return { now: this.clock.now().toISOString() };
  }
}
