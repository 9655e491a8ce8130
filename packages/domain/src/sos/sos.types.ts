import type { Repeatable } from '../api/api.types.ts';
import type { Instant } from '../time/local-time.ts';

export const SOS_HOLD_MS = 2000;
export const SOS_ESCALATION_MINUTES = 2;

export const SOS_STATUSES = ['open', 'acknowledged', 'resolved'] as const;
export type SosStatus = (typeof SOS_STATUSES)[number];

/** A resend may add the position that the phone didn't have at first. */
export interface SosInput extends Repeatable {
  rideId?: string;
  lat?: number;
  lng?: number;
  at?: Instant;
}

export interface SosEvent {
  id: string;
  rideId: string | null;
  raisedBy: string;
  /** The phone's position, else the car's, else null. */
  lat: number | null;
  lng: number | null;
  /** When it was pressed. Offline, that may be long before it arrives. */
  at: Instant;
  status: SosStatus;
  agentId: string | null;
}

/** Sent on `/ride/:id`, to the parent and to whoever pressed it. */
export interface SosFrame {
  event: 'sos';
  data: RideSos;
}

/** What a ride's parent is told of an SOS on it. */
export type RideSos = Pick<SosEvent, 'id' | 'rideId' | 'raisedBy' | 'at' | 'status'>;
