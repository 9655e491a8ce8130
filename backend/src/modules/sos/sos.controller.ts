import type { SosEvent } from '@homebell/domain';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { CountedApart } from '../../common/access/counted-apart.decorator.ts';
import { IdParam } from '../../common/input/id-param.decorator.ts';
import { SosEvents } from './sos-events.service.ts';
import { SosDto } from './sos.dto.ts';
import { presentSos } from './sos.view.ts';

@Controller('sos')
@Allow('parent', 'driver')
export class SosController {
  constructor(private readonly sosEvents: SosEvents) {}

  @Post()
  @CountedApart('sos')
  async raise(@Caller() caller: Member, @Body() input: SosDto): Promise<SosEvent> {
    return presentSos(await this.sosEvents.raise(caller, input));
  }

  @Get(':id')
  async read(@Caller() caller: Member, @IdParam('SOS') id: string): Promise<SosEvent> {
    return presentSos(await this.sosEvents.read(caller, id));
  }
}
