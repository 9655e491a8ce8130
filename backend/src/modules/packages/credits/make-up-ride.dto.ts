import { type MakeUpRideInput, SCHOOL_RIDE_TYPES, type SchoolRideType } from '@homebell/domain';
import { ChoiceField, IdField } from '../../../common/input/field.decorators.ts';
import { RideMoveDto } from '../times/times.dto.ts';

export class MakeUpRideDto extends RideMoveDto implements MakeUpRideInput {
  @IdField({ optional: true })
  id?: string;

  @ChoiceField(SCHOOL_RIDE_TYPES)
  type!: SchoolRideType;
}
