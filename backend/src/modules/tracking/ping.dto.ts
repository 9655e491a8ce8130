import { MAX_PINGS_PER_REQUEST, type Ping, type PingBatch } from '@homebell/domain';
import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import { LatLngDto } from '../../common/input/shared.dto.ts';

class PingDto extends LatLngDto implements Ping {
  @ApiProperty({ format: 'date-time' })
  at!: string;

  @ApiPropertyOptional()
  heading?: number;

  @ApiPropertyOptional()
  speedKph?: number;

  @ApiPropertyOptional()
  accuracyM?: number;
}

/** Describes the body in OpenAPI. `parsePingBatch` checks it. */
export class PingBatchDto implements PingBatch {
  @ApiProperty({ type: [PingDto], minItems: 1, maxItems: MAX_PINGS_PER_REQUEST })
  pings!: PingDto[];
}
