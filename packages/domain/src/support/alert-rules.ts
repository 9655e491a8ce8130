import type { Refusal } from '../api/api.types.ts';
import type { AlertKind, AlertStatus } from './alert.types.ts';

/** A child may be standing at the school gate with nobody coming. */
export const CHILD_WAITING_KINDS: AlertKind[] = ['noDriver', 'childAbsent'];

export function severityOfAlert(kind: AlertKind): Exclude<AlertStatus, 'closed'> {
  return CHILD_WAITING_KINDS.includes(kind) ? 'childWaiting' : 'rideTrouble';
}

export function checkAlertClosure(kind: AlertKind, reachedParent: boolean): Refusal | null {
  if (reachedParent || severityOfAlert(kind) !== 'childWaiting') return null;
  const message = 'A child may be waiting, so this stays open until you have reached the parent.';
  return { code: 'parentNotReached', message };
}
