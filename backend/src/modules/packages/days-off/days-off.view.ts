import type { DaysOff } from '@homebell/domain';
import type { DaysOffEntity } from './days-off.entity.ts';

export function presentDaysOff({ id, childIds, fromDate, toDate }: DaysOffEntity): DaysOff {
  return { id, childIds, fromDate, toDate };
}
