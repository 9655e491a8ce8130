import type { Page, SupportSos, SupportSosDetail } from '@homebell/domain';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { NoteDto, SosFilterDto } from '../support.dto.ts';
import { SosDesk } from './sos-desk.service.ts';

@Controller('support/sos')
@Allow('agent')
export class SosDeskController {
  constructor(private readonly desk: SosDesk) {}

  @Get()
  list(@Query() filter: SosFilterDto): Promise<Page<SupportSos>> {
    return this.desk.list(filter);
  }

  @Get(':id')
  read(@IdParam('SOS') id: string): Promise<SupportSosDetail> {
    return this.desk.read(id);
  }

  @Post(':id/acknowledge')
  @HttpCode(HttpStatus.OK)
  async acknowledge(
    @Caller() agent: Member,
    @IdParam('SOS') id: string,
  ): Promise<SupportSosDetail> {
    await this.desk.advance(agent, id, 'acknowledged');
    return this.desk.read(id);
  }

  @Post(':id/resolve')
  @HttpCode(HttpStatus.OK)
  async resolve(
    @Caller() agent: Member,
    @IdParam('SOS') id: string,
    @Body() { note }: NoteDto,
  ): Promise<SupportSosDetail> {
    await this.desk.advance(agent, id, 'resolved', note);
    return this.desk.read(id);
  }
}
