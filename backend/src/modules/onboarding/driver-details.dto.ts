import { DRIVER_TEXT_RULES, type DriverDetails, PASSENGER_SEATS } from '@homebell/domain';
import { Type } from 'class-transformer';
import { DateField, IntegerField, TextField } from '../../common/input/field.decorators.ts';

export class DriverDetailsDto implements DriverDetails {
  @TextField(DRIVER_TEXT_RULES.licenceNo)
  licenceNo!: string;

  @DateField()
  licenceExpiry!: string;

  @TextField(DRIVER_TEXT_RULES.make)
  make!: string;

  @TextField(DRIVER_TEXT_RULES.model)
  model!: string;

  @TextField(DRIVER_TEXT_RULES.plate)
  plate!: string;

  @Type(() => Number)
  @IntegerField(PASSENGER_SEATS)
  seats!: number;
}
