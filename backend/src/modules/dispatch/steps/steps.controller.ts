import type { RideDetail, StepInput, StepKind } from '@homebell/domain';
import { applyDecorators, Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { RideReader } from '../../rides/ride-reader.service.ts';
import { DropOffDto, StopDoneDto, TapDto } from './step.dto.ts';
import { Steps } from './steps.service.ts';

const StepRoute = (path: string) => applyDecorators(Post(path), HttpCode(HttpStatus.OK));

@Controller('rides/:id')
@Allow('driver')
export class StepsController {
  constructor(
    private readonly steps: Steps,
    private readonly reader: RideReader,
  ) {}

  @StepRoute('start')
  start(@Caller() driver: Member, @IdParam('ride') id: string, @Body() tap: TapDto) {
    return this.take(driver, id, 'start', tap);
  }

  @StepRoute('arrive')
  arrive(@Caller() driver: Member, @IdParam('ride') id: string, @Body() tap: TapDto) {
    return this.take(driver, id, 'arrive', tap);
  }

  @StepRoute('pick-up')
  pickUp(@Caller() driver: Member, @IdParam('ride') id: string, @Body() tap: TapDto) {
    return this.take(driver, id, 'pickUp', tap);
  }

  @StepRoute('child-absent')
  childAbsent(@Caller() driver: Member, @IdParam('ride') id: string, @Body() tap: TapDto) {
    return this.take(driver, id, 'childAbsent', tap);
  }

  @StepRoute('stop-done')
  stopDone(@Caller() driver: Member, @IdParam('ride') id: string, @Body() tap: StopDoneDto) {
    return this.take(driver, id, 'stopDone', tap);
  }

  @StepRoute('drop-off')
  dropOff(@Caller() driver: Member, @IdParam('ride') id: string, @Body() tap: DropOffDto) {
    return this.take(driver, id, 'dropOff', tap);
  }

  private async take(
    driver: Member,
    id: string,
    kind: StepKind,
    tap: StepInput,
  ): Promise<RideDetail> {
    await this.steps.take(driver, id, { ...tap, kind });
    return this.reader.read(driver, id);
  }
}
