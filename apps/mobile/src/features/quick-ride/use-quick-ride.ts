import { useOrderQuickRide, useQuickRideQuote } from '@homebell/client';
import {
  BOOKING_NOTICE_MINUTES,
  checkStops,
  type QuickRideInput,
  type Ride,
  type RideMove,
} from '@homebell/domain';
import { haptics, useToast } from '@homebell/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId, useAppNavigation, useArea, useForm } from '../../common/index.ts';
import { type SlotChoice, useSlot } from '../../common/pickup-times/use-slot.ts';
import {
  type Household,
  overridesDraft,
  placesAlong,
  type RideValues,
  startingValues,
  type Suggestion,
  withSavedPlacesOnly,
} from './ride-values.ts';
import { DRAFT_KEY, type SentDraft } from './use-sent-draft.ts';

export interface QuickRideSources {
  household: Household;
  suggestion: Suggestion;
  sentDraft: SentDraft;
}

export type QuickRide = ReturnType<typeof useQuickRide>;

const laterPickup = ({ arriveBy, ...when }: RideMove) => ({ when, arriveBy });

function useRideForm({ household: { family, places }, suggestion, sentDraft }: QuickRideSources) {
  const { t } = useTranslation('translation', { keyPrefix: 'quickRide' });
  const { timeZone } = useArea();
  const [initialValues] = useState(() =>
    startingValues(sentDraft.unpaidRideId ?? newId(), family, suggestion, timeZone),
  );

  return useForm<RideValues>({
    initialValues,
    validate({ childId, route }) {
      const along = placesAlong(withSavedPlacesOnly(route, places), places);
      return {
        childId: !family.some(({ id }) => id === childId) && t('childMissing'),
        route: along.length === 0 && t('route.incomplete'),
      };
    },
    draftKey: DRAFT_KEY,
    isDraftSpent: (draft) => sentDraft.isPaid || overridesDraft(suggestion, draft),
  });
}

function useOpenOrdered() {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useAppNavigation();

  return ({ id, status, orderId }: Ride) => {
    if (status === 'pendingPayment' && orderId) return navigation.navigate('Payment', { orderId });
    toast(t('quickRide.alreadyBooked'));
    navigation.replace('Ride', { rideId: id });
  };
}

/** The form, the ride that it describes so far with its quote, and the means to order it. */
export function useQuickRide(sources: QuickRideSources) {
  const { family, places } = sources.household;
  const form = useRideForm(sources);
  const order = useOrderQuickRide();
  const openOrdered = useOpenOrdered();

  const { id, childId, timing, later } = form.values;
  const child = family.find((each) => each.id === childId);
  const route = withSavedPlacesOnly(form.values.route, places);
  const along = placesAlong(route, places);
  const routeRefusal = checkStops(along);
  const placeIds = routeRefusal ? [] : along.map((place) => place.id);

  const slot = useSlot(
    {
      id,
      type: 'quick',
      childId,
      childName: child?.name ?? '',
      placeIds: timing === 'later' ? placeIds : [],
      period: null,
      noticeMinutes: BOOKING_NOTICE_MINUTES,
    },
    later,
  );
  const pickup = timing === 'now' ? { when: timing } : slot.accepted && laterPickup(slot.accepted);
  const isPlanned = !!child && placeIds.length > 0;
  const input: QuickRideInput | null =
    isPlanned && pickup ? { id, childId: child.id, placeIds, ...pickup } : null;

  function change(changes: Partial<RideValues>) {
    order.reset();
    form.set(changes);
  }

  return {
    form,
    route,
    routeRefusal,
    along,
    /** Null unless the ride is for later, and has its child and route. */
    slot: isPlanned && timing === 'later' ? slot : null,
    quote: useQuickRideQuote(input),
    order,
    change,
    changeSlot: (changes: Partial<SlotChoice>) => change({ later: { ...later, ...changes } }),

    submit: () => {
      if (!form.check('childId', 'route') || !input) return haptics.warn();
      form.set({ wasSent: true });
      order.mutate(input, { onSuccess: openOrdered });
    },
  };
}
