import type { Child, LocalDate, Package, PackagePeriod, Place, Weekday } from '@homebell/domain';
import { t } from 'i18next';
import { newId } from '../../common/index.ts';
import {
  planFrom,
  type WeekPlan,
  withoutAgreedPickups,
} from '../../common/pickup-times/week-plan.ts';

const SCHOOL_WEEK: Weekday[] = [1, 2, 3, 4, 5];
const TYPICAL_TIMES = { amTime: '07:30', pmTime: '15:00' };

export interface Household {
  family: Child[];
  places: Place[];
  packages: Package[];
}

export interface SetupValues {
  /** The package's id. It changes with every other value, so only a true retry repeats it. */
  id: string;
  childId: string | null;
  homePlaceId: string | null;
  schoolPlaceId: string | null;
  weekdays: Weekday[];
  plan: WeekPlan;
  period: PackagePeriod;
  /** Null for as soon as possible. */
  startDate: LocalDate | null;
  /** The sibling whose package these values began as. */
  copiedFromChildId: string | null;
}

export const isPaid = ({ status }: Package) => status !== 'pendingPayment';

/** A second package starts from the newest one, for a child who has none. */
export function startingValues(household: Household, childId?: string): SetupValues {
  const { family, places, packages } = household;
  const model = packages.at(-1);
  const child =
    family.find(({ id }) => id === childId) ??
    family.find(({ id }) => !packages.some((each) => each.childId === id && isPaid(each)));
  const homeLabel = t('packageSetup.who.home').toLowerCase();
  const home = places.find(({ label }) => label.toLowerCase() === homeLabel);

  return {
    id: newId(),
    childId: child?.id ?? null,
    homePlaceId: model?.homePlaceId ?? home?.id ?? null,
    schoolPlaceId: child?.schoolPlaceId ?? model?.schoolPlaceId ?? null,
    weekdays: model?.weekdays ?? SCHOOL_WEEK,
    plan: withoutAgreedPickups(planFrom(model ?? TYPICAL_TIMES)),
    period: model?.period ?? 'weekly',
    startDate: null,
    copiedFromChildId: model?.childId ?? null,
  };
}
