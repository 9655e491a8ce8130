import type { NotificationKind } from '@homebell/domain';
import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { type AppRole, useUser } from '../../common/index.ts';
import type { PushTap } from '../../device/device.types.ts';
import type { StackParams } from '../../navigation/route.types.ts';

type Destination = {
  [Name in keyof StackParams]: { name: Name; params?: StackParams[Name] };
}[keyof StackParams];

const ABOUT_A_MOVING_CAR: NotificationKind[] = ['arriving', 'arrived', 'pickedUp', 'late', 'sos'];
const ABOUT_THE_NEXT_STEP: NotificationKind[] = ['startReminder', 'runningLate'];

function parentDestination({ kind, rideId, packageId }: PushTap): Destination {
  if (kind === 'refunded' || kind === 'balance') return { name: 'Payments' };
  if (rideId && kind === 'droppedOff') return { name: 'PastRide', params: { rideId } };
  if (rideId && ABOUT_A_MOVING_CAR.includes(kind)) return { name: 'LiveRide', params: { rideId } };
  if (rideId) return { name: 'Ride', params: { rideId } };
  if (packageId) return { name: 'Package', params: { packageId } };
  return { name: 'Tabs', params: { screen: 'Home' } };
}

function driverDestination({ kind, rideId }: PushTap): Destination {
  if (kind === 'verification') return { name: 'DriverOnboarding' };
  if (rideId && ABOUT_THE_NEXT_STEP.includes(kind))
    return { name: 'DriverRide', params: { rideId } };
  return { name: 'Tabs', params: { screen: 'Today' } };
}

function destinationOfNotice(notice: PushTap, role: AppRole): Destination {
  const { kind, rideId } = notice;
  if (kind === 'chat')
    return rideId ? { name: 'RideChat', params: { rideId } } : { name: 'SupportChat' };
  return role === 'parent' ? parentDestination(notice) : driverDestination(notice);
}

/** Opens what a notice is about, from the list or from a tapped push. */
export function useOpenNotice() {
  const navigation = use(NavigationContainerRefContext);
  const { role } = useUser();
  return useCallback(
    (notice: PushTap) => {
      const { name, params } = destinationOfNotice(notice, role);
      const front = navigation?.getCurrentRoute();
      const isInFront =
        front?.name === name && JSON.stringify(front.params) === JSON.stringify(params);
      if (name === 'Tabs') navigation?.dispatch(StackActions.popTo(name, params));
      // Pushed, so that a screen showing another ride doesn't carry its state over to this one.
      else if (!isInFront) navigation?.dispatch(StackActions.push(name, params));
    },
    [navigation, role],
  );
}
