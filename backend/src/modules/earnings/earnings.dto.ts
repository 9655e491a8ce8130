import { DateField } from '../../common/input/field.decorators.ts';

export class WeekDto {
  /** Any day of the week that is wanted. The default is today. */
  @DateField({ optional: true })
  date?: string;
}
