import { MAX_EXTRA_STOPS, type StepInput, TEXT_RULES } from '@homebell/domain';
import { InstantField, IntegerField, TextField } from '../../../common/input/field.decorators.ts';
import { LatLngDto } from '../../../common/input/shared.dto.ts';

export class TapDto extends LatLngDto implements StepInput {
  @InstantField({ optional: true })
  at?: string;
}

export class StopDoneDto extends TapDto {
  @IntegerField({ min: 1, max: MAX_EXTRA_STOPS })
  stopOrder!: number;
}

export class DropOffDto extends TapDto {
  @TextField({ ...TEXT_RULES.reason, required: false }, { optional: true })
  reason?: string;
}
