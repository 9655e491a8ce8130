import type { Contact, Page, Ride } from '@homebell/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { RideSpanDto, SearchDto } from '../support.dto.ts';
import { PeopleDesk } from './people-desk.service.ts';

@Controller('support/people')
@Allow('agent')
export class PeopleDeskController {
  constructor(private readonly desk: PeopleDesk) {}

  @Get()
  search(@Query() search: SearchDto): Promise<Page<Contact>> {
    return this.desk.search(search);
  }

  @Get(':id')
  read(@IdParam('person') id: string): Promise<Contact> {
    return this.desk.read(id);
  }

  @Get(':id/rides')
  rides(
    @Caller() agent: Member,
    @IdParam('person') id: string,
    @Query() span: RideSpanDto,
  ): Promise<Page<Ride>> {
    return this.desk.ridesOf(agent, id, span);
  }
}
