import type { DaysOffInput } from '@homebell/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useWrite } from '../queries/query.hooks.ts';
import { daysOffApi } from './days-off.api.ts';

/** Those that aren't over yet, earliest first. */
export const useDaysOff = () =>
  useQuery({ queryKey: ['daysOff', 'list'], queryFn: daysOffApi.list });

export const useDaysOffPreview = (input: DaysOffInput | null) =>
  useQuery({
    queryKey: ['daysOff', 'preview', input],
    queryFn: input ? () => daysOffApi.preview(input) : skipToken,
    gcTime: 0,
  });

export const useAddDaysOff = () => useWrite(daysOffApi.add, ['daysOff', 'packages', 'rides']);

export const useRemoveDaysOff = () => useWrite(daysOffApi.remove, ['daysOff', 'packages', 'rides']);
