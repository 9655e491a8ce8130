import type { LocalDate, SchoolRideType } from '@homebell/domain';
import type { IconName } from '@homebell/ui';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { AppRole } from '../common/session/signed-in.context.ts';

export type TabParams = {
  Home: undefined;
  Schedule: { date?: LocalDate; childId?: string } | undefined;
  History: undefined;
  Today: undefined;
  Earnings: undefined;
  Account: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Notifications: undefined;
  NotificationSettings: undefined;
  Profile: undefined;
  Children: { welcome?: boolean } | undefined;
  /** A picker passes `newId`, the id under which it expects the new record. */
  ChildForm: { childId?: string; newId?: string } | undefined;
  Places: undefined;
  PlaceForm: { placeId?: string; newId?: string; label?: string } | undefined;
  Payments: undefined;
  DeleteAccount: undefined;

  PackageSetup: { childId?: string } | undefined;
  Package: { packageId: string };
  ChangeTimes: { packageId: string };
  MakeUpRide: { packageId: string; type?: SchoolRideType };
  DaysOff: { childId?: string; date?: LocalDate } | undefined;
  QuickRide: { childId?: string; placeIds?: string[]; date?: LocalDate } | undefined;
  Payment: { orderId: string };
  Receipt: { paymentId: string };

  Ride: { rideId: string };
  MoveRide: { rideId: string };
  Searching: { rideId: string };
  LiveRide: { rideId: string };
  ShareRide: { rideId: string };
  PastRide: { rideId: string };

  DriverOnboarding: undefined;
  DriverRide: { rideId: string };

  /** `sosId` is the SOS that has just been raised. */
  Sos: { rideId?: string; sosId?: string } | undefined;
  RideChat: { rideId: string };
  SupportChat: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

interface TabRoute<Name extends keyof TabParams> {
  name: Name;
  component: ComponentType<TabProps<Name>>;
  roles: AppRole[];
  title: ParseKeys;
  icon: IconName;
  activeIcon: IconName;
}

interface StackRoute<Name extends keyof StackParams> {
  name: Name;
  component: ComponentType<ScreenProps<Name>>;
  roles: AppRole[];
  /** Without a title there is no header, and the screen draws its own way back. */
  title?: ParseKeys | ((params: StackParams[Name]) => ParseKeys);
}

export type AnyTabRoute<Name extends keyof TabParams = keyof TabParams> = {
  [Each in Name]: TabRoute<Each>;
}[Name];

export type AnyStackRoute<Name extends keyof StackParams = keyof StackParams> = {
  [Each in Name]: StackRoute<Each>;
}[Name];

/** What a feature adds to the app. Each `*.routes.ts` exports one. */
export interface FeatureRoutes {
  tabs?: AnyTabRoute[];
  screens?: AnyStackRoute[];
  /** Mounted for as long as such a user is signed in, whichever screen is open. They may navigate. */
  background?: { component: ComponentType; roles: AppRole[] }[];
}
