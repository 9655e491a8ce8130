import type { PackageStatement, RideDetail } from '@homebell/domain';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { RideReader } from '../../rides/ride-reader.service.ts';
import { Credits } from './credits.service.ts';
import { MakeUpRideDto } from './make-up-ride.dto.ts';

@Controller('packages/:id')
@Allow('parent')
export class CreditsController {
  constructor(
    private readonly credits: Credits,
    private readonly rides: RideReader,
  ) {}

  @Get('statement')
  statement(@Caller() parent: Member, @IdParam('package') id: string): Promise<PackageStatement> {
    return this.credits.statement(parent, id);
  }

  @Post('make-up-rides')
  async bookMakeUp(
    @Caller() parent: Member,
    @IdParam('package') id: string,
    @Body() input: MakeUpRideDto,
  ): Promise<RideDetail> {
    return this.rides.read(parent, await this.credits.bookMakeUp(parent, id, input));
  }
}
