import {
  type CancellationConsent,
  isLocalDate,
  MAX_EXTRA_STOPS,
  type QuickRideInput,
  RIDE_PHASES,
  type RideFilter,
} from '@homebell/domain';
import { ApiExtraModels, refs } from '@nestjs/swagger';
import { ValidateIf } from 'class-validator';
import {
  CheckedField,
  ChoiceField,
  IdField,
  IntegerField,
  isInstant,
  NestedField,
  TimeField,
} from '../../common/input/field.decorators.ts';
import { RepeatableDto, WallTimeDto } from '../../common/input/shared.dto.ts';
import { PageDto } from '../../common/paging/page.dto.ts';

const DayOrInstantField = () =>
  CheckedField(
    (text) => (isLocalDate(text) || isInstant(text) ? null : 'must be a date or an instant'),
    { optional: true },
  );

export class RideFilterDto extends PageDto implements RideFilter {
  @IdField({ optional: true })
  packageId?: string;

  @IdField({ optional: true })
  childId?: string;

  @DayOrInstantField()
  from?: string;

  @DayOrInstantField()
  to?: string;

  @ChoiceField(RIDE_PHASES, { optional: true })
  phase?: RideFilter['phase'];
}

@ApiExtraModels(WallTimeDto)
export class QuickRideDto extends RepeatableDto implements QuickRideInput {
  @IdField()
  childId!: string;

  @IdField({ list: { min: 2, max: 2 + MAX_EXTRA_STOPS } })
  placeIds!: string[];

  @ValidateIf((_ride, when) => when !== 'now')
  @NestedField(WallTimeDto, {
    schema: { oneOf: [{ type: 'string', enum: ['now'] }, ...refs(WallTimeDto)] },
  })
  when!: QuickRideInput['when'];

  @TimeField({ optional: true })
  arriveBy?: string;
}

export class CancellationConsentDto implements CancellationConsent {
  @IntegerField({ min: 0, max: Number.MAX_SAFE_INTEGER }, { optional: true })
  expectedFeeMinor?: number;
}
