import { fareFor, ridesTotalFor, type Tariff } from '@homebell/domain';
import type { SeriesEntity } from './series.entity.ts';

export function pricePeriod(
  tariff: Tariff,
  series: Pick<SeriesEntity, 'km' | 'period' | 'weekdays'>,
) {
  const fareMinor = fareFor(tariff, series.km);
  const ridesTotal = ridesTotalFor(series);
  return { fareMinor, ridesTotal, priceMinor: fareMinor * ridesTotal };
}
