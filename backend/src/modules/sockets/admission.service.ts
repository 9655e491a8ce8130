import type { IncomingMessage } from 'node:http';
import { SOCKET_PROTOCOL } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { isUUID } from 'class-validator';
import { DataSource } from 'typeorm';
import type { Member } from '../../common/access/caller.decorator.ts';
import { notFound, notSignedIn, wrongRole } from '../../common/errors/api.error.ts';
import { Sessions } from '../accounts/sessions.service.ts';
import { findRide } from '../rides/find-ride.ts';
import { ShareLinks } from '../shares/share-links.service.ts';

/** Who opened a socket, and on what. */
export interface Pass {
  /** The sign-in or share link that let them in. */
  grantId: string;
  /** Null for the holder of a share link. */
  member: Member | null;
  /** Null on `/account`. */
  rideId: string | null;
}

function readRideId({ url = '' }: IncomingMessage): string | null {
  const [path = ''] = url.split('?');
  if (path === '/account') return null;
  const rideId = /^\/ride\/([^/]+)$/.exec(path)?.[1];
  if (!rideId || !isUUID(rideId, 'loose')) throw notFound('address');
  return rideId.toLowerCase();
}

/** The token travels as a subprotocol: browsers can set no other header, and addresses get logged. */
function readToken({ headers }: IncomingMessage): string {
  const [protocol, token] = headers['sec-websocket-protocol']?.split(/, */) ?? [];
  if (protocol !== SOCKET_PROTOCOL || !token) throw notSignedIn();
  return token;
}

/** Decides on a socket's handshake, with the refusals that a REST route would give. */
@Injectable()
export class Admission {
  constructor(
    private readonly db: DataSource,
    private readonly sessions: Sessions,
    private readonly shareLinks: ShareLinks,
  ) {}

  async admit(request: IncomingMessage): Promise<Pass> {
    const rideId = readRideId(request);
    const token = readToken(request);
    const session = await this.sessions.find(token);
    if (!session) return this.admitViewer(token, rideId);

    const { id: grantId, member } = session;
    if (!member) throw wrongRole();
    if (rideId) await findRide(this.db.manager, member, rideId);
    return { grantId, member, rideId };
  }

  private async admitViewer(token: string, rideId: string | null): Promise<Pass> {
    const link = rideId && (await this.shareLinks.findWorking(token));
    if (!link) throw notSignedIn();
    if (link.rideId !== rideId) throw notFound('ride');
    return { grantId: link.id, member: null, rideId };
  }
}
