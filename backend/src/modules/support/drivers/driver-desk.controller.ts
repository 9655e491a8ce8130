import type { Page, SupportDriver, SupportDriverDetail } from '@homebell/domain';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { DriverApprovalDto, DriverFilterDto, DriverRejectionDto, NoteDto } from '../support.dto.ts';
import { DriverDesk } from './driver-desk.service.ts';
import { Verdicts } from './verdicts.service.ts';

@Controller('support/drivers')
@Allow('agent')
export class DriverDeskController {
  constructor(
    private readonly desk: DriverDesk,
    private readonly verdicts: Verdicts,
  ) {}

  @Get()
  list(@Query() filter: DriverFilterDto): Promise<Page<SupportDriver>> {
    return this.desk.list(filter);
  }

  @Get(':id')
  read(@IdParam('driver') id: string): Promise<SupportDriverDetail> {
    return this.desk.read(id);
  }

  @Post(':id/approve')
  @HttpCode(HttpStatus.OK)
  async approve(
    @Caller() agent: Member,
    @IdParam('driver') id: string,
    @Body() approval: DriverApprovalDto,
  ): Promise<SupportDriverDetail> {
    await this.verdicts.approve(agent, id, approval);
    return this.desk.read(id);
  }

  @Post(':id/reject')
  @HttpCode(HttpStatus.OK)
  async reject(
    @Caller() agent: Member,
    @IdParam('driver') id: string,
    @Body() rejection: DriverRejectionDto,
  ): Promise<SupportDriverDetail> {
    await this.verdicts.reject(agent, id, rejection);
    return this.desk.read(id);
  }

  @Post(':id/suspend')
  @HttpCode(HttpStatus.OK)
  async suspend(
    @Caller() agent: Member,
    @IdParam('driver') id: string,
    @Body() { note }: NoteDto,
  ): Promise<SupportDriverDetail> {
    await this.verdicts.suspend(agent, id, note);
    return this.desk.read(id);
  }
}
