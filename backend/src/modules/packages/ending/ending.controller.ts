import type { CancellationPreview } from '@homebell/domain';
import { Body, Controller, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { CancellationConsentDto } from '../../rides/ride.dto.ts';
import { SeriesEndings } from './series-endings.service.ts';

@Controller('packages/:id')
@Allow('parent')
export class EndingController {
  constructor(private readonly endings: SeriesEndings) {}

  @Get('cancellation')
  preview(@Caller() parent: Member, @IdParam('package') id: string): Promise<CancellationPreview> {
    return this.endings.preview(parent, id);
  }

  @Post('cancel')
  @HttpCode(HttpStatus.NO_CONTENT)
  cancel(
    @Caller() parent: Member,
    @IdParam('package') id: string,
    @Body() consent: CancellationConsentDto,
  ): Promise<void> {
    return this.endings.cancel(parent, id, consent);
  }
}
