import type { Refusal } from '../api/api.types.ts';
import type { AlertKind, AlertStatus } from './alert.types.ts';

/** A wait at the pickup, or a drive with the child, may run this far over before support hears. */
export const OVERDUE_MINUTES = 20;

/** The child may not be where the parent thinks, such as at the school gate with nobody coming. */
export const CHILD_WAITING_KINDS: AlertKind[] = ['noDriver', 'childAbsent', 'strayPickup'];

export function severityOfAlert(kind: AlertKind): Exclude<AlertStatus, 'closed'> {
  return CHILD_WAITING_KINDS.includes(kind) ? 'childWaiting' : 'rideTrouble';
}

export function checkAlertClosure(kind: AlertKind, reachedParent: boolean): Refusal | null {
  if (reachedParent || severityOfAlert(kind) !== 'childWaiting') return null;
  const message = 'This alert stays open until you have reached the parent.';
  return { code: 'parentNotReached', message };
}
