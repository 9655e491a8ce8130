import type { Place } from '@homebell/domain';
import { Body, Controller, Delete, HttpCode, HttpStatus, Patch } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { presentPlace } from '../../places/place.view.ts';
import { PlaceChangesDto } from './place-changes.dto.ts';
import { PlaceChanges } from './place-changes.service.ts';

@Controller('places')
@Allow('parent')
export class PlaceChangesController {
  constructor(private readonly changes: PlaceChanges) {}

  @Patch(':id')
  async edit(
    @Caller() parent: Member,
    @IdParam('place') id: string,
    @Body() changes: PlaceChangesDto,
  ): Promise<Place> {
    return presentPlace(await this.changes.edit(parent.id, id, changes));
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  remove(@Caller() parent: Member, @IdParam('place') id: string): Promise<void> {
    return this.changes.remove(parent.id, id);
  }
}
