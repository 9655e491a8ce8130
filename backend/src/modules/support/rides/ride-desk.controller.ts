import type { SupportRide } from '@homebell/domain';
import { Body, Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { NoteDto } from '../support.dto.ts';
import { RideDesk } from './ride-desk.service.ts';
import { RideRemedies } from './ride-remedies.service.ts';

@Controller('support/rides')
@Allow('agent')
export class RideDeskController {
  constructor(
    private readonly desk: RideDesk,
    private readonly remedies: RideRemedies,
  ) {}

  @Get(':id')
  read(@Caller() agent: Member, @IdParam('ride') id: string): Promise<SupportRide> {
    return this.desk.read(agent, id);
  }

  @Post(':id/complete')
  @HttpCode(HttpStatus.OK)
  async complete(
    @Caller() by: Member,
    @IdParam('ride') id: string,
    @Body() { note }: NoteDto,
  ): Promise<SupportRide> {
    await this.remedies.complete(id, { by, note });
    return this.desk.read(by, id);
  }

  @Post(':id/cancel')
  @HttpCode(HttpStatus.OK)
  async cancel(
    @Caller() by: Member,
    @IdParam('ride') id: string,
    @Body() { note }: NoteDto,
  ): Promise<SupportRide> {
    await this.remedies.cancel(id, { by, note });
    return this.desk.read(by, id);
  }

  @Post(':id/hand-back')
  @HttpCode(HttpStatus.OK)
  async handBack(
    @Caller() by: Member,
    @IdParam('ride') id: string,
    @Body() { note }: NoteDto,
  ): Promise<SupportRide> {
    await this.remedies.handBack(id, { by, note });
    return this.desk.read(by, id);
  }
}
