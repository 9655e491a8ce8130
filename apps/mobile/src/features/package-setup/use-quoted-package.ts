import { RequestError, usePackageQuote } from '@homebell/client';
import { type PackageInput, WEEKDAYS } from '@homebell/domain';
import { useArea, useNow, useToday } from '../../common/index.ts';
import { usePackageTimes } from '../../common/pickup-times/week-plan.ts';
import { laterDate } from '../../common/time/wall-clock.ts';
import type { SetupValues } from './setup-values.ts';
import { chooseStartDate } from './start-date.ts';
import type { Chosen } from './use-setup.ts';

export type QuotedPackage = ReturnType<typeof useQuotedPackage>;

/** The package that the form describes so far, its quote, and any rule that it breaks. */
export function useQuotedPackage(values: SetupValues, { child, home, school }: Chosen) {
  const { weekdays, period } = values;
  const today = useToday();
  const clock = { now: useNow(), timeZone: useArea().timeZone };
  const ends = { homePlaceId: home.id, schoolPlaceId: school.id };
  const hasDays = weekdays.length > 0;
  const run = {
    ...ends,
    weekdays: hasDays ? weekdays : [...WEEKDAYS],
    fromDate: laterDate(values.startDate ?? today, today),
  };
  const times = usePackageTimes(run, values.plan);
  const { earliest, startDate } = chooseStartDate(values, times, clock);
  const input: PackageInput | null =
    times && hasDays ? { childId: child.id, ...ends, weekdays, period, startDate, ...times } : null;

  const quote = usePackageQuote(input);
  const refusal = RequestError.isRefusal(quote.error)
    ? quote.error
    : quote.data?.legs.find((leg) => leg.clash)?.clash;
  return { run, earliest, startDate, input, quote, refusal };
}
