import type { RideDetail } from '@homebell/domain';
import { Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { RideReader } from '../../rides/ride-reader.service.ts';
import { RunningLate } from './running-late.service.ts';

@Controller('rides/:id/running-late')
@Allow('parent')
export class RunningLateController {
  constructor(
    private readonly runningLate: RunningLate,
    private readonly reader: RideReader,
  ) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  async tellDriver(@Caller() parent: Member, @IdParam('ride') id: string): Promise<RideDetail> {
    await this.runningLate.tellDriver(parent, id);
    return this.reader.read(parent, id);
  }
}
