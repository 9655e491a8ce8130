import { Controller, Delete, HttpCode, HttpStatus } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { ChildRemovals } from './child-removals.service.ts';

@Controller('children')
@Allow('parent')
export class ChildRemovalsController {
  constructor(private readonly removals: ChildRemovals) {}

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  remove(@Caller() parent: Member, @IdParam('child') id: string): Promise<void> {
    return this.removals.remove(parent, id);
  }
}
