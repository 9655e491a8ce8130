import type { OnlineInput } from '@homebell/domain';
import {
  BooleanField,
  LatitudeField,
  LongitudeField,
} from '../../common/input/field.decorators.ts';

export class OnlineDto implements OnlineInput {
  @BooleanField()
  online!: boolean;

  @LatitudeField({ optional: true })
  lat?: number;

  @LongitudeField({ optional: true })
  lng?: number;
}
