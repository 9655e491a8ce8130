import type { SosInput } from '@homebell/domain';
import {
  CheckedField,
  LatitudeField,
  LongitudeField,
} from '../../common/input/field.decorators.ts';
import { RepeatableDto } from '../../common/input/shared.dto.ts';

/** A call for help isn't refused over a detail. One that makes no sense is left out later. */
const HintField = () => CheckedField(() => null, { optional: true });

export class SosDto extends RepeatableDto implements SosInput {
  @HintField()
  rideId?: string;

  @LatitudeField({ optional: true })
  lat?: number;

  @LongitudeField({ optional: true })
  lng?: number;

  @HintField()
  at?: string;
}
