import type { EarningsWeek, LocalDate } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const earningsApi = {
  week: (date: LocalDate) => http.get<EarningsWeek>('/driver/earnings', { date }),
};
