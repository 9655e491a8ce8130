import { MAX_EXTRA_STOPS, type RouteRequest } from '@homebell/domain';
import { NestedField, NumberField } from '../../../common/input/field.decorators.ts';
import { LatLngDto } from '../../../common/input/shared.dto.ts';

/** A car, the pickup, the stops between and the destination. */
const MAX_POINTS = MAX_EXTRA_STOPS + 3;

export class RouteDto implements RouteRequest {
  @NestedField(LatLngDto, { list: { min: 2, max: MAX_POINTS } })
  points!: LatLngDto[];

  @NumberField({ min: -1, max: 360 }, { optional: true })
  heading?: number;
}
