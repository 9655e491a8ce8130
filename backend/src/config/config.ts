import type { Tariff } from '@homebell/domain';
import { Type } from 'class-transformer';
import {
  IsInt,
  IsISO4217CurrencyCode,
  IsString,
  IsUrl,
  Matches,
  Max,
  Min,
  MinLength,
} from 'class-validator';
import { applyDecorators } from '@nestjs/common';

export const WholeNumber = (min: number, max: number) =>
  applyDecorators(
    Type(() => Number),
    IsInt(),
    Min(min),
    Max(max),
  );

const Diallable = () => Matches(/^\+?\d[\d ]+$/, { message: '$property must be a phone number' });

const MAX_TARIFF_MINOR = 1_000_000;

/** Each property is read from the variable of the same name: `areaDir` from `AREA_DIR`. */
export class AreaConfig {
  @IsString()
  areaDir: string = '.area';
}

export class DatabaseConfig extends AreaConfig {
  @Matches(/^postgres(ql)?:\/\//, { message: '$property must be a postgres:// address' })
  databaseUrl!: string;
}

export class Config extends DatabaseConfig implements Tariff {
  @WholeNumber(0, 65_535)
  port: number = 3000;

  /** Where phones and browsers reach this server. Share links and photos start with it. */
  @IsUrl({ require_protocol: true, require_tld: false, protocols: ['http', 'https'] })
  publicUrl!: string;

  /** The built console and share page. */
  @IsString()
  webDir: string = 'apps/web/dist';

  /** Signs file links and sign-in codes. All servers of a deployment share it. */
  @MinLength(32)
  secretKey!: string;

  /** For one account, on one server. */
  @WholeNumber(60, 1_000_000)
  requestsPerMinute: number = 600;

  @IsISO4217CurrencyCode()
  currency!: string;

  /** At least 10, so that a late fee never rounds to nothing. */
  @WholeNumber(10, MAX_TARIFF_MINOR)
  fareBaseMinor!: number;

  @WholeNumber(0, MAX_TARIFF_MINOR)
  farePerKmMinor!: number;

  @WholeNumber(0, MAX_TARIFF_MINOR)
  farePerStopMinor!: number;

  @WholeNumber(0, 100)
  driverSharePercent!: number;

  @Diallable()
  supportPhone!: string;

  @Diallable()
  emergencyPhone!: string;
}
