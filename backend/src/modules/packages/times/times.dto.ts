import {
  type DayTimes,
  MAX_EXTRA_STOPS,
  type PackageTimes,
  type RideMove,
  type TimesChange,
  TIMING_MODES,
  type TimingMode,
  type TimingRequest,
  type Weekday,
  WEEKDAYS,
} from '@homebell/domain';
import {
  ChoiceField,
  DateField,
  IdField,
  NestedField,
  TimeField,
} from '../../../common/input/field.decorators.ts';
import { WallTimeDto } from '../../../common/input/shared.dto.ts';

export const SOME_WEEKDAYS = { min: 1, max: WEEKDAYS.length };

class ArrivalsDto {
  @TimeField({ optional: true })
  amArriveBy?: string;

  @TimeField({ optional: true })
  pmArriveBy?: string;
}

class DayTimesDto extends ArrivalsDto implements DayTimes {
  @ChoiceField(WEEKDAYS)
  weekday!: Weekday;

  @TimeField({ optional: true })
  amTime?: string;

  @TimeField({ optional: true })
  pmTime?: string;
}

export class PackageTimesDto extends ArrivalsDto implements PackageTimes {
  @TimeField()
  amTime!: string;

  @TimeField()
  pmTime!: string;

  @NestedField(DayTimesDto, { optional: true, list: { ...SOME_WEEKDAYS, min: 0 } })
  dayTimes?: DayTimes[];
}

export class TimesChangeDto extends PackageTimesDto implements TimesChange {
  @DateField()
  fromDate!: string;
}

export class RideMoveDto extends WallTimeDto implements RideMove {
  @TimeField({ optional: true })
  arriveBy?: string;
}

export class TimingDto extends WallTimeDto implements TimingRequest {
  @IdField({ list: { min: 2, max: 2 + MAX_EXTRA_STOPS } })
  placeIds!: string[];

  @ChoiceField(WEEKDAYS, { optional: true, list: SOME_WEEKDAYS })
  weekdays?: Weekday[];

  @ChoiceField(TIMING_MODES)
  mode!: TimingMode;
}
