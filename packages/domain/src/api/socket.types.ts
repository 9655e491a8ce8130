import type { ChatFrame, ChatSendFrame } from '../chat/chat.types.ts';
import type { Notification } from '../notifications/notification.types.ts';
import type { Ping, RideStatus } from '../rides/ride.types.ts';
import type { SosFrame } from '../sos/sos.types.ts';
import type { Instant } from '../time/local-time.ts';
import type { Refusal } from './api.types.ts';

export const SOCKET_PROTOCOL = 'homebell.v1';

/** The close code that means the token no longer opens this socket, so retrying is useless. */
export const ACCESS_ENDED_CODE = 4401;

export type SupportQueue = 'sos' | 'alerts' | 'drivers' | 'tickets' | 'payments';

/** A user's records that can change without the user doing anything. */
export type OwnRecords = 'offers' | 'packages' | 'payments' | 'driver';

/** A client that hears nothing sends one, and the server sends one back. */
export interface HeartbeatFrame {
  event: 'heartbeat';
  data: Record<string, never>;
}

export const HEARTBEAT: HeartbeatFrame = { event: 'heartbeat', data: {} };

/** The answer to a frame that was turned down. */
export interface ErrorFrame {
  event: 'error';
  data: Refusal & {
    /** The status that the same request would get over HTTP. */
    status: number;
    /** The `id` of the frame's data, or a ping's `at`. */
    about: string | null;
  };
}

/** What the server sends on `/account`. */
export type AccountFrame =
  | { event: 'notification'; data: Notification }
  | { event: 'ride.changed'; data: { rideId: string } }
  | { event: 'records.changed'; data: { records: OwnRecords } }
  | { event: 'queue.changed'; data: { queue: SupportQueue } }
  | { event: 'resumed'; data: Record<string, never> }
  | ChatFrame
  | HeartbeatFrame
  | ErrorFrame;

/** What the server sends on `/ride/:id`. */
export type RideFrame =
  | { event: 'status'; data: { status: RideStatus; signalLost: boolean } }
  | { event: 'ping'; data: Ping }
  | { event: 'eta'; data: { etaAt: Instant | null } }
  | { event: 'route'; data: { polyline: string | null } }
  | { event: 'ping.ack'; data: { at: Instant } }
  | ChatFrame
  | SosFrame
  | HeartbeatFrame
  | ErrorFrame;

/** What a client sends. */
export type ClientFrame = { event: 'ping'; data: Ping } | ChatSendFrame | HeartbeatFrame;
