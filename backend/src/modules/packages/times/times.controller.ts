import type { Package, RideDetail, RideTiming, TimesPreview } from '@homebell/domain';
import { Body, Controller, HttpCode, HttpStatus, Post, Put } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { RideReader } from '../../rides/ride-reader.service.ts';
import { PackageReader } from '../package-reader.service.ts';
import { RideMoves } from './ride-moves.service.ts';
import { TimesChanges } from './times-changes.service.ts';
import { RideMoveDto, TimesChangeDto, TimingDto } from './times.dto.ts';
import { Timings } from './timings.service.ts';

@Controller()
@Allow('parent')
export class TimesController {
  constructor(
    private readonly timings: Timings,
    private readonly moves: RideMoves,
    private readonly changes: TimesChanges,
    private readonly rides: RideReader,
    private readonly packages: PackageReader,
  ) {}

  @Post('rides/timing')
  @HttpCode(HttpStatus.OK)
  timing(@Caller() parent: Member, @Body() request: TimingDto): Promise<RideTiming> {
    return this.timings.propose(parent.id, request);
  }

  @Post('rides/:id/reschedule')
  @HttpCode(HttpStatus.OK)
  async moveRide(
    @Caller() parent: Member,
    @IdParam('ride') id: string,
    @Body() move: RideMoveDto,
  ): Promise<RideDetail> {
    await this.moves.move(parent, id, move);
    return this.rides.read(parent, id);
  }

  @Post('packages/:id/times/preview')
  @HttpCode(HttpStatus.OK)
  preview(
    @Caller() parent: Member,
    @IdParam('package') id: string,
    @Body() change: TimesChangeDto,
  ): Promise<TimesPreview> {
    return this.changes.preview(parent.id, id, change);
  }

  @Put('packages/:id/times')
  async change(
    @Caller() parent: Member,
    @IdParam('package') id: string,
    @Body() change: TimesChangeDto,
  ): Promise<Package> {
    await this.changes.apply(parent.id, id, change);
    return this.packages.read(parent.id, id);
  }
}
