import { RequestError, useRideTiming } from '@homebell/client';
import {
  FIRST_PICKUP,
  LAST_PICKUP,
  type LocalTime,
  type TimingMode,
  type TimingRequest,
} from '@homebell/domain';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device.context.tsx';
import { minutesBetween, shiftTime } from '../time/wall-clock.ts';

/**
 * A time as the parent gave it. The server proposes the pickup for an arrival alone.
 * With both, the pickup has been agreed already, and stands.
 */
export type WantedTime =
  { pickup: LocalTime; arriveBy?: LocalTime } | { pickup?: undefined; arriveBy: LocalTime };

/** For another day or route, on which the same arrival needs a pickup of its own. */
export function withoutAgreedPickup(wanted: WantedTime): WantedTime {
  return wanted.arriveBy ? { arriveBy: wanted.arriveBy } : wanted;
}

/** Where a ride goes, and on which days. It has no places until all of them are chosen. */
export type Itinerary = Omit<TimingRequest, 'mode' | 'time'>;

export function timingRequest(itinerary: Itinerary, wanted: WantedTime): TimingRequest {
  return wanted.pickup === undefined
    ? { ...itinerary, mode: 'arriveBy', time: wanted.arriveBy }
    : { ...itinerary, mode: 'pickUpAt', time: wanted.pickup };
}

/** The pickup and drop-off that a wanted time comes to, and the picker that changes it. */
export function useTiming(itinerary: Itinerary, wanted: WantedTime) {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const request = itinerary.placeIds.length > 0 ? timingRequest(itinerary, wanted) : null;
  const { data, error, isLoading } = useRideTiming(request);
  const pickup = wanted.pickup ?? data?.pickupTime;
  const dropOff = data?.dropOffTime;
  // The drop-off has lost its seconds, so this rounds up.
  const travelMinutes = (data ? minutesBetween(data.pickupTime, data.dropOffTime) : 0) + 1;

  async function pick(
    mode: TimingMode,
    name: string,
    earliestPickup = FIRST_PICKUP,
  ): Promise<WantedTime | null> {
    const isArrival = mode === 'arriveBy';
    const min = shiftTime(earliestPickup, isArrival ? travelMinutes : 0);
    const max = shiftTime(LAST_PICKUP, isArrival ? travelMinutes : 0);
    const value = (isArrival ? (wanted.arriveBy ?? dropOff) : pickup) ?? min;
    const time = await pickers.time({ title: t(`times.named.${mode}`, { name }), value, min, max });
    if (!time) return null;
    return isArrival ? { arriveBy: time } : { pickup: time };
  }

  const refusal = RequestError.isRefusal(error) ? error : null;
  return { pickup, dropOff, travelMinutes, isLoading, refusal, pick };
}
