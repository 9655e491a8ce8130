import { useDiscardPackage, useOrderPackage } from '@homebell/client';
import {
  checkStops,
  type Child,
  type Package,
  type PackageInput,
  type Place,
} from '@homebell/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId, useAppNavigation, useForm } from '../../common/index.ts';
import { DRAFT_KEY } from './setup-draft.ts';
import { type Household, isPaid, type SetupValues, startingValues } from './setup-values.ts';

/** What the first step settles. */
export interface Chosen {
  child: Child;
  home: Place;
  school: Place;
}

export type Setup = ReturnType<typeof useSetup>;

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
      household.packages.filter(isPaid).some(({ id }) => id === draft.id) ||
      (childId !== undefined && draft.childId !== childId),
  });
  const { child, home, school } = lookUp(form.values, household);

  return {
    form,
    chosen: child && home && school ? { child, home, school } : null,
    change: (changes: Partial<SetupValues>) => form.set({ ...changes, id: newId() }),
    order: useOrder(form.values.id, household.packages),
  };
}

function useOrder(id: string, packages: Package[]) {
  const navigation = useAppNavigation();
  const order = useOrderPackage();
  const discard = useDiscardPackage();
  // A draft that is opened again may have been ordered already.
  const [lastOrderedId, setLastOrderedId] = useState(id);

  function place(input: PackageInput) {
    // A parent who came back from Payment to change something is left with one order, not two.
    const earlier = packages.find((each) => each.id === lastOrderedId && !isPaid(each));
    if (earlier?.childId === input.childId && earlier.id !== id) discard.mutate(earlier.id);
    setLastOrderedId(id);
    order.mutate(
      { ...input, id },
      { onSuccess: ({ orderId }) => navigation.navigate('Payment', { orderId }) },
    );
  }
  return { place, busy: order.isPending, problem: order.variables?.id === id ? order.error : null };
}
