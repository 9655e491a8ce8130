import { IdField } from '@homebell/backend/common/input/field.decorators';

export class NextRideDto {
  @IdField({ optional: true })
  userId?: string;
}
