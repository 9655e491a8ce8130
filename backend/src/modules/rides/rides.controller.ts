import type { CancellationCost, Page, QuickRideQuote, Ride, RideDetail } from '@homebell/domain';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { IdParam } from '../../common/input/id-param.decorator.ts';
import { Cancellations } from './cancellations.service.ts';
import { QuickRides } from './quick-rides.service.ts';
import { RideReader } from './ride-reader.service.ts';
import { CancellationConsentDto, QuickRideDto, RideFilterDto } from './ride.dto.ts';

@Controller('rides')
export class RidesController {
  constructor(
    private readonly reader: RideReader,
    private readonly quickRides: QuickRides,
    private readonly cancellations: Cancellations,
  ) {}

  @Get()
  @Allow('parent', 'driver')
  list(@Caller() caller: Member, @Query() filter: RideFilterDto): Promise<Page<Ride>> {
    return this.reader.list(caller, filter);
  }

  @Get(':id')
  @Allow('parent', 'driver', 'agent')
  read(@Caller() caller: Member, @IdParam('ride') id: string): Promise<RideDetail> {
    return this.reader.read(caller, id);
  }

  @Post('quote')
  @Allow('parent')
  @HttpCode(HttpStatus.OK)
  quote(@Caller() parent: Member, @Body() input: QuickRideDto): Promise<QuickRideQuote> {
    return this.quickRides.quote(parent, input);
  }

  @Post()
  @Allow('parent')
  async order(@Caller() parent: Member, @Body() input: QuickRideDto): Promise<RideDetail> {
    return this.reader.read(parent, await this.quickRides.order(parent, input));
  }

  @Get(':id/cancellation')
  @Allow('parent')
  cancellation(@Caller() parent: Member, @IdParam('ride') id: string): Promise<CancellationCost> {
    return this.cancellations.preview(parent, id);
  }

  @Post(':id/cancel')
  @Allow('parent')
  @HttpCode(HttpStatus.OK)
  async cancel(
    @Caller() parent: Member,
    @IdParam('ride') id: string,
    @Body() consent: CancellationConsentDto,
  ): Promise<RideDetail> {
    await this.cancellations.cancelAsParent(parent, id, consent);
    return this.reader.read(parent, id);
  }
}
