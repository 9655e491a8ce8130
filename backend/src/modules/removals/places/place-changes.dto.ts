import { type Address, TEXT_RULES } from '@homebell/domain';
import {
  LatitudeField,
  LongitudeField,
  TextField,
} from '../../../common/input/field.decorators.ts';

const OPTIONAL = { optional: true };

export class PlaceChangesDto implements Partial<Address> {
  @TextField(TEXT_RULES.placeLabel, OPTIONAL)
  label?: string;

  @TextField(TEXT_RULES.address, OPTIONAL)
  addressText?: string;

  @LatitudeField(OPTIONAL)
  lat?: number;

  @LongitudeField(OPTIONAL)
  lng?: number;
}
