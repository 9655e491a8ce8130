import type { Page, RideAlert } from '@homebell/domain';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { AlertClosureDto, AlertFilterDto } from '../support.dto.ts';
import { AlertDesk } from './alert-desk.service.ts';

@Controller('support/alerts')
@Allow('agent')
export class AlertDeskController {
  constructor(private readonly desk: AlertDesk) {}

  @Get()
  list(@Caller() agent: Member, @Query() filter: AlertFilterDto): Promise<Page<RideAlert>> {
    return this.desk.list(agent, filter);
  }

  @Get(':id')
  read(@Caller() agent: Member, @IdParam('alert') id: string): Promise<RideAlert> {
    return this.desk.read(agent, id);
  }

  @Post(':id/close')
  @HttpCode(HttpStatus.OK)
  async close(
    @Caller() agent: Member,
    @IdParam('alert') id: string,
    @Body() closure: AlertClosureDto,
  ): Promise<RideAlert> {
    await this.desk.close(agent, id, closure);
    return this.desk.read(agent, id);
  }
}
