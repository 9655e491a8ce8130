import type { CancellationPreview, DaysOff, DaysOffInput, DaysOffRemoval } from '@homebell/domain';
import { http } from '../connection/http.ts';

export const daysOffApi = {
  list: () => http.getAll<DaysOff>('/days-off'),
  preview: (input: DaysOffInput) => http.post<CancellationPreview>('/days-off/preview', input),
  add: (input: DaysOffInput) => http.post<DaysOff>('/days-off', input),
  remove: (id: string) => http.delete<DaysOffRemoval>(`/days-off/${id}`),
};
