import type { CancellationPreview, DaysOff, DaysOffRemoval, Page } from '@homebell/domain';
import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { onlyPage } from '../../../common/paging/read-page.ts';
import { DaysOffRemovals } from './days-off-removals.service.ts';
import { DaysOffDto } from './days-off.dto.ts';
import { FamilyDaysOff } from './days-off.service.ts';
import { presentDaysOff } from './days-off.view.ts';

@Controller('days-off')
@Allow('parent')
export class DaysOffController {
  constructor(
    private readonly daysOff: FamilyDaysOff,
    private readonly removals: DaysOffRemovals,
  ) {}

  @Get()
  async list(@Caller() parent: Member): Promise<Page<DaysOff>> {
    return onlyPage((await this.daysOff.list(parent)).map(presentDaysOff));
  }

  @Post('preview')
  @HttpCode(HttpStatus.OK)
  preview(@Caller() parent: Member, @Body() input: DaysOffDto): Promise<CancellationPreview> {
    return this.daysOff.preview(parent, input);
  }

  @Post()
  async add(@Caller() parent: Member, @Body() input: DaysOffDto): Promise<DaysOff> {
    return presentDaysOff(await this.daysOff.add(parent, input));
  }

  @Delete(':id')
  remove(@Caller() parent: Member, @IdParam('time off') id: string): Promise<DaysOffRemoval> {
    return this.removals.remove(parent, id);
  }
}
