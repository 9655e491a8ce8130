import type { Instant } from '../time/local-time.ts';

/** The kinds whose pushes a user may turn off. They stay in the in-app list. */
export const SILENCEABLE_KINDS = [
  'assigned',
  'arriving',
  'arrived',
  'pickedUp',
  'droppedOff',
  'late',
  'renewed',
  'chat',
] as const;
export type SilenceableKind = (typeof SILENCEABLE_KINDS)[number];

export type NotificationKind =
  | SilenceableKind
  | 'sos'
  | 'cancelled'
  | 'noDriver'
  | 'driverChanged'
  | 'driverLate'
  | 'childAbsent'
  | 'renewalNeeded'
  | 'rideClash'
  | 'refunded'
  | 'balance'
  | 'offer'
  | 'startReminder'
  | 'handedBack'
  | 'runningLate'
  | 'wentOffline'
  | 'verification';

export interface NoticeText {
  title: string;
  body: string;
}

export interface Notification extends NoticeText {
  id: string;
  userId: string;
  kind: NotificationKind;
  rideId: string | null;
  packageId: string | null;
  sentAt: Instant;
  read: boolean;
}

export interface NotificationSettings {
  mutedKinds: SilenceableKind[];
}

export const PUSH_PLATFORMS = ['ios', 'android'] as const;

export interface PushToken {
  token: string;
  platform: (typeof PUSH_PLATFORMS)[number];
}
