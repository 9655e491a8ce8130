import type { Page, Place } from '@homebell/domain';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { PageDto } from '../../common/paging/page.dto.ts';
import { mapPage } from '../../common/paging/read-page.ts';
import { PlaceDto } from './place.dto.ts';
import { presentPlace } from './place.view.ts';
import { Places } from './places.service.ts';

@Controller('places')
@Allow('parent')
export class PlacesController {
  constructor(private readonly places: Places) {}

  @Get()
  async list(@Caller() parent: Member, @Query() page: PageDto): Promise<Page<Place>> {
    return mapPage(await this.places.list(parent.id, page), presentPlace);
  }

  @Post()
  async add(@Caller() parent: Member, @Body() input: PlaceDto): Promise<Place> {
    return presentPlace(await this.places.add(parent.id, input));
  }
}
