import type { RouteSummary } from '@homebell/domain';
import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { TravelTimes } from '../travel-times/travel-times.ts';
import { Roads } from './roads.ts';
import { RouteDto } from './route.dto.ts';

@Controller('route')
export class RouteController {
  constructor(
    private readonly roads: Roads,
    private readonly travelTimes: TravelTimes,
    private readonly clock: Clock,
  ) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @Allow('parent', 'driver', 'agent')
  async find(@Body() { points, heading }: RouteDto): Promise<RouteSummary> {
    const [start, ...stops] = points;
    const options = { withInstructions: true };
    const route =
      start && heading !== undefined
        ? await this.roads.routeFromCar({ lat: start.lat, lng: start.lng, heading }, stops, options)
        : await this.roads.route(points, options);
    return {
      km: route.km,
      seconds: this.travelTimes.typicalSeconds(route, this.clock.now()),
      polyline: route.polyline,
      turns: route.turns.map(({ kind, instruction, atMetres }) => ({
        kind,
        instruction,
        atMetres,
      })),
    };
  }
}
