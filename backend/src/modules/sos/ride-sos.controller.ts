import type { Page, RideSos } from '@homebell/domain';
import { Controller, Get } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { IdParam } from '../../common/input/id-param.decorator.ts';
import { onlyPage } from '../../common/paging/read-page.ts';
import { SosEvents } from './sos-events.service.ts';
import { presentRideSos } from './sos.view.ts';

/** For a phone that was asleep when the `sos` frame was sent. */
@Controller('rides/:id/sos')
@Allow('parent')
export class RideSosController {
  constructor(private readonly sosEvents: SosEvents) {}

  @Get()
  async list(@Caller() parent: Member, @IdParam('ride') rideId: string): Promise<Page<RideSos>> {
    const unresolved = await this.sosEvents.unresolvedOn(parent, rideId);
    return onlyPage(unresolved.map(presentRideSos));
  }
}
