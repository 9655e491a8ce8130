import type { LatLng, Repeatable, WallTime } from '@homebell/domain';
import {
  DateField,
  IdField,
  LatitudeField,
  LongitudeField,
  TimeField,
} from './field.decorators.ts';

export class RepeatableDto implements Repeatable {
  @IdField({ optional: true })
  id?: string;
}

export class LatLngDto implements LatLng {
  @LatitudeField()
  lat!: number;

  @LongitudeField()
  lng!: number;
}

export class WallTimeDto implements WallTime {
  @DateField()
  date!: string;

  @TimeField()
  time!: string;
}
