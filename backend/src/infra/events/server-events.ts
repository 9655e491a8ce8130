import type { AccountFrame, Instant, Ping, RideFrame } from '@homebell/domain';

/** What servers tell each other. A payload must stay under PostgreSQL's 8,000 bytes. */
export interface ServerEvents {
  /** Something about a ride changed, other than its position. `userIds` are those it concerns. */
  rideChanged: { rideId: string; userIds: string[] };
  /** A ping moved a ride's car. */
  carMoved: { rideId: string; position: Ping; etaAt: Instant | null };
  /** A ride's car left its route, and has a new one. */
  routeChanged: { rideId: string };
  /** A frame for one user's `/account` sockets. */
  toUser: { userId: string; frame: AccountFrame };
  /** A frame for every agent's `/account` sockets. */
  toAgents: { frame: AccountFrame };
  /** A frame for these users' sockets on a ride. */
  toRide: { rideId: string; userIds: string[]; frame: RideFrame };
  /** A sign-in or share link is over, so the sockets opened with it close. */
  accessEnded: { grantId: string };
}
