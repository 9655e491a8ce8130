import {
  PACKAGE_PERIODS,
  type PackageFilter,
  type PackageInput,
  type PackagePeriod,
  type Weekday,
  WEEKDAYS,
} from '@homebell/domain';
import { ChoiceField, DateField, IdField } from '../../common/input/field.decorators.ts';
import { PageDto } from '../../common/paging/page.dto.ts';
import { PackageTimesDto, SOME_WEEKDAYS } from './times/times.dto.ts';

export class PackageDto extends PackageTimesDto implements PackageInput {
  @IdField({ optional: true })
  id?: string;

  @IdField()
  childId!: string;

  @IdField()
  homePlaceId!: string;

  @IdField()
  schoolPlaceId!: string;

  @ChoiceField(WEEKDAYS, { list: SOME_WEEKDAYS })
  weekdays!: Weekday[];

  @ChoiceField(PACKAGE_PERIODS)
  period!: PackagePeriod;

  @DateField()
  startDate!: string;
}

export class PackageFilterDto extends PageDto implements PackageFilter {
  @ChoiceField(['current'], { optional: true })
  phase?: PackageFilter['phase'];
}
