import { useDiscardPackage, useOrderPackage, usePackageQuote } from '@homebell/client';
import { checkStops, type Child, type PackageInput, type Place, WEEKDAYS } from '@homebell/domain';
import { useTranslation } from 'react-i18next';
import {
  drafts,
  newId,
  useAppNavigation,
  useArea,
  useForm,
  useNow,
  useToday,
} from '../../common/index.ts';
import { laterDate } from '../../common/time/wall-clock.ts';
import { usePackageTimes } from '../../common/pickup-times/week-plan.ts';
import { type Household, type SetupValues, startingValues } from './setup-values.ts';
import { chooseStartDate } from './start-date.ts';

const DRAFT_KEY = 'package';

/** What the first step settles. */
export interface Chosen {
  child: Child;
  home: Place;
  school: Place;
}

export type Setup = ReturnType<typeof useSetup>;
export type PackageDraft = ReturnType<typeof usePackageDraft>;

function lookUp(values: SetupValues, { family, places }: Household): Partial<Chosen> {
  return {
    child: family.find(({ id }) => id === values.childId),
    home: places.find(({ id }) => id === values.homePlaceId),
    school: places.find(({ id }) => id === values.schoolPlaceId),
  };
}

export function useSetup(household: Household, childId?: string) {
  const { t } = useTranslation('translation', { keyPrefix: 'packageSetup.who' });
  const form = useForm<SetupValues>({
    initialValues: startingValues(household, childId),
    validate(values) {
      const { child, home, school } = lookUp(values, household);
      return {
        childId: !child && t('childMissing'),
        homePlaceId: !home && t('homeMissing'),
        schoolPlaceId: school ? home && checkStops([home, school])?.message : t('schoolMissing'),
      };
    },
    draftKey: DRAFT_KEY,
    isDraftSpent: (draft) =>
      household.packages.some(({ id, status }) => id === draft.id && status !== 'pendingPayment') ||
      (childId !== undefined && draft.childId !== childId),
  });
  const { child, home, school } = lookUp(form.values, household);

  return {
    form,
    chosen: child && home && school ? { child, home, school } : null,
    change: (changes: Partial<SetupValues>) => form.set({ ...changes, id: newId() }),
    order: useOrder(form.values.id),
  };
}

function useOrder(id: string) {
  const navigation = useAppNavigation();
  const order = useOrderPackage();
  const discard = useDiscardPackage();

  function place(input: PackageInput) {
    // A parent who came back from Payment to change something is left with one order, not two.
    if (order.data && order.data.id !== id) discard.mutate(order.data.id);
    order.mutate(
      { ...input, id },
      {
        onSuccess({ orderId }) {
          drafts.drop(DRAFT_KEY);
          navigation.navigate('Payment', { orderId });
        },
      },
    );
  }
  return { place, busy: order.isPending, problem: order.variables?.id === id ? order.error : null };
}

/** The package that the form describes so far, and its quote. */
export function usePackageDraft(values: SetupValues, { child, home, school }: Chosen) {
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

  return { run, earliest, startDate, input, quote: usePackageQuote(input) };
}
