import { type DaysOffInput, MAX_CHILDREN } from '@homebell/domain';
import { DateField, IdField } from '../../../common/input/field.decorators.ts';
import { CancellationConsentDto } from '../../rides/ride.dto.ts';

export class DaysOffDto extends CancellationConsentDto implements DaysOffInput {
  @IdField({ optional: true })
  id?: string;

  @IdField({ list: { min: 1, max: MAX_CHILDREN } })
  childIds!: string[];

  @DateField()
  fromDate!: string;

  @DateField()
  toDate!: string;
}
