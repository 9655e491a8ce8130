import { type PlaceInput, TEXT_RULES } from '@homebell/domain';
import { LatitudeField, LongitudeField, TextField } from '../../common/input/field.decorators.ts';
import { RepeatableDto } from '../../common/input/shared.dto.ts';

export class PlaceDto extends RepeatableDto implements PlaceInput {
  @TextField(TEXT_RULES.placeLabel)
  label!: string;

  @TextField(TEXT_RULES.address)
  addressText!: string;

  @LatitudeField()
  lat!: number;

  @LongitudeField()
  lng!: number;
}
