import type { AccountFrame, NotificationKind } from '@homebell/domain';
import type { Resource } from '../../queries/query.hooks.ts';

const SUBJECTS_OF_NOTICES: Partial<Record<NotificationKind, Resource[]>> = {
  offer: ['offers'],
  renewed: ['packages', 'payments'],
  renewalNeeded: ['packages', 'payments'],
  refunded: ['packages', 'payments'],
  balance: ['payments'],
  wentOffline: ['driver', 'offers'],
  verification: ['driver', 'offers'],
  rideClash: ['packages'],
  chat: ['chat'],
};

/** The cached resources that a frame puts out of date. */
export function outdatedBy(frame: AccountFrame): Resource[] {
  switch (frame.event) {
    case 'notification':
      return ['notifications', ...(SUBJECTS_OF_NOTICES[frame.data.kind] ?? [])];
    case 'ride.changed':
      return ['rides', 'packages', 'payments', 'offers', 'earnings', 'shares'];
    case 'records.changed':
      return [frame.data.records];
    case 'queue.changed':
      return ['support'];
    default:
      return [];
  }
}
