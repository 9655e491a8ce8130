import type { Role } from '../accounts/account.types.ts';
import type { Page, PageRequest, Repeatable } from '../api/api.types.ts';
import type { ChatMessage } from '../chat/chat.types.ts';
import type { Driver } from '../drivers/driver.types.ts';
import type { DriverDocuments } from '../drivers/documents.types.ts';
import type { LatLng } from '../geo/distance.ts';
import type { Payment, RefundReason } from '../money/payment.types.ts';
import type { Ping, Ride, RideDetail } from '../rides/ride.types.ts';
import type { SosEvent } from '../sos/sos.types.ts';
import type { Instant, LocalDate } from '../time/local-time.ts';

/** Someone whom an agent may need to call. */
export interface Contact {
  id: string;
  role: Role;
  name: string;
  /** Null once the account is erased. */
  phone: string | null;
}

export type AgentActionKind =
  | 'sosAcknowledged'
  | 'sosResolved'
  | 'parentReached'
  | 'alertClosed'
  | 'rideCompleted'
  | 'rideCancelled'
  | 'rideHandedBack'
  | 'driverApproved'
  | 'driverRejected'
  | 'driverSuspended'
  | 'ticketClosed'
  | 'refunded';

export interface AgentAction {
  id: number;
  kind: AgentActionKind;
  agentName: string;
  note: string | null;
  at: Instant;
}

export interface AgentNote {
  note: string;
}

export interface QueueFilter<Status> extends PageRequest {
  status?: Status;
  /** What to search for, in the queues that have a search. */
  q?: string;
}

/** The work that is still to do, by queue and status. */
export interface QueueCounts {
  sos: { open: number; acknowledged: number };
  alerts: { childWaiting: number; rideTrouble: number };
  drivers: { pending: number };
  tickets: { waiting: number; answered: number };
}

export interface SupportSos extends SosEvent {
  raiser: Contact;
  receivedAt: Instant;
  escalatedAt: Instant | null;
  phonePosition: LatLng | null;
  /** Where the car last was when the SOS arrived. */
  carPosition: Ping | null;
}

export interface SupportSosDetail extends SupportSos {
  actions: AgentAction[];
}

export interface SupportRide extends RideDetail {
  /** The parent, then each driver that it has had, latest first. */
  contacts: Contact[];
  /** Cancelling it would take away the ride home of a child who is at school. */
  strandsChild: boolean;
  actions: AgentAction[];
}

/** What an agent can do about a stuck ride, and the status that each leads to. */
export const RIDE_REMEDIES = {
  'hand-back': 'searching',
  complete: 'completed',
  cancel: 'cancelled',
} as const;
export type RideRemedy = keyof typeof RIDE_REMEDIES;

export interface SupportDriver extends Driver {
  id: string;
  contact: Contact;
  submittedAt: Instant;
}

export interface SupportDriverDetail extends SupportDriver {
  documents: DriverDocuments;
  /** Changes whenever anything that the agent checks does. A verdict must quote it. */
  version: string;
  actions: AgentAction[];
}

export interface DriverApproval {
  version: string;
  backgroundCheckDate: LocalDate;
}

export interface DriverRejection extends AgentNote {
  version: string;
}

/** `waiting` is for an agent's answer. A new message from its owner reopens a closed ticket. */
export const TICKET_STATUSES = ['waiting', 'answered', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

/** One person's chat with support. */
export interface Ticket {
  id: string;
  owner: Contact;
  status: TicketStatus;
  /** When it got this status. */
  since: Instant;
  lastText: string;
}

export interface TicketDetail extends Ticket {
  nextRides: Ride[];
  actions: AgentAction[];
}

export interface TicketClosure {
  /** The last message that the agent saw. If another has come since, the ticket stays open. */
  lastMessageId: string;
}

export interface TicketMessage extends ChatMessage {
  authorName: string;
}

export interface SupportPayment extends Payment {
  parent: Contact;
  /** Whose ride or package it bought. Null once that child is deleted. */
  childName: string | null;
}

export interface PaymentMatches extends Page<SupportPayment> {
  /** Whose number was searched for, even if they have paid for nothing yet. */
  parent: Contact | null;
}

export interface SupportRefund {
  id: string;
  amountMinor: number;
  reason: RefundReason;
  agentName: string | null;
  note: string | null;
  at: Instant;
}

export interface SupportPaymentDetail extends SupportPayment {
  refunds: SupportRefund[];
}

export interface RefundInput extends AgentNote, Repeatable {
  amountMinor: number;
}
