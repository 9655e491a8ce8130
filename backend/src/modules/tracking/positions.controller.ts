import type { Trail } from '@homebell/domain';
import { Body, Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';
import { DataSource } from 'typeorm';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { IdParam } from '../../common/input/id-param.decorator.ts';
import { findRide } from '../rides/find-ride.ts';
import { findPings } from './find-pings.ts';
import { parsePingBatch } from './parse-ping.ts';
import { PingIntake } from './ping-intake.service.ts';
import { PingBatchDto } from './ping.dto.ts';
import { presentTrail } from './trail.view.ts';

@Controller('rides/:id')
export class PositionsController {
  constructor(
    private readonly db: DataSource,
    private readonly intake: PingIntake,
  ) {}

  @Post('pings')
  @Allow('driver')
  @ApiBody({ type: PingBatchDto })
  @HttpCode(HttpStatus.NO_CONTENT)
  store(
    @Caller() driver: Member,
    @IdParam('ride') rideId: string,
    @Body() body: unknown,
  ): Promise<void> {
    return this.intake.store(driver.id, rideId, parsePingBatch(body));
  }

  @Get('trail')
  @Allow('parent', 'agent')
  async trail(@Caller() caller: Member, @IdParam('ride') rideId: string): Promise<Trail> {
    const ride = await findRide(this.db.manager, caller, rideId);
    return presentTrail(await findPings(this.db.manager, ride), ride.stops);
  }
}
