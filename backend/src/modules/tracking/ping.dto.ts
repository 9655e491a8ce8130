import { MAX_PINGS_PER_REQUEST, type Ping, type PingBatch } from '@homebell/domain';
import { InstantField, NestedField, NumberField } from '../../common/input/field.decorators.ts';
import { LatLngDto } from '../../common/input/shared.dto.ts';

/** Any number will do: an odd reading is no reason to lose the position that came with it. */
const ReadingField = () =>
  NumberField({ min: -Number.MAX_VALUE, max: Number.MAX_VALUE }, { optional: true });

export class PingDto extends LatLngDto implements Ping {
  @InstantField()
  at!: string;

  @ReadingField()
  heading?: number;

  @ReadingField()
  speedKph?: number;

  @ReadingField()
  accuracyM?: number;
}

export class PingBatchDto implements PingBatch {
  @NestedField(PingDto, { list: { min: 1, max: MAX_PINGS_PER_REQUEST } })
  pings!: PingDto[];
}
