import { randomUUID } from 'node:crypto';
import { checkMayShare, haveSharesExpired, shareExpiry, type ShareLink } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Member } from '../../common/access/caller.decorator.ts';
import { hashToken } from '../../common/access/secret-token.ts';
import { sign } from '../../common/access/sign.ts';
import { enforce, notFound } from '../../common/errors/api.error.ts';
import { Config } from '../../config/config.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { findRide, lockRide } from '../rides/find-ride.ts';
import type { RideEntity } from '../rides/ride.entity.ts';
import { ShareLinkEntity } from './share-link.entity.ts';

/** 128 bits. */
const TOKEN_CHARACTERS = 32;

@Injectable()
export class ShareLinks {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly events: EventBus,
  ) {}

  create(parent: Member, rideId: string): Promise<ShareLink> {
    return this.db.transaction(async (tx) => {
      const ride = await lockRide(tx, parent, rideId);
      const activeLinks = await tx.countBy(ShareLinkEntity, { rideId, revoked: false });
      enforce(checkMayShare(ride.status, activeLinks));

      const id = randomUUID();
      const link: ShareLinkEntity = {
        id,
        rideId,
        tokenHash: hashToken(this.tokenOf(id)),
        createdBy: parent.id,
        createdAt: this.clock.now(),
        revoked: false,
      };
      await tx.insert(ShareLinkEntity, link);
      return this.present(link, ride);
    });
  }

  /** The links that still work, oldest first. */
  async list(parent: Member, rideId: string): Promise<ShareLink[]> {
    const ride = await findRide(this.db.manager, parent, rideId);
    if (haveSharesExpired(ride, this.clock.now())) return [];
    const links = await this.db.manager.find(ShareLinkEntity, {
      where: { rideId, revoked: false },
      order: { createdAt: 'ASC', id: 'ASC' },
    });
    return links.map((link) => this.present(link, ride));
  }

  revoke(parent: Member, id: string): Promise<ShareLink> {
    return this.db.transaction(async (tx) => {
      const link = await tx.findOneBy(ShareLinkEntity, { id, createdBy: parent.id });
      if (!link) throw notFound('link');
      await tx.update(ShareLinkEntity, id, { revoked: true });
      await this.events.publish(tx, 'accessEnded', { grantId: id });
      return this.present({ ...link, revoked: true }, await findRide(tx, parent, link.rideId));
    });
  }

  /** Null if the token is unknown, revoked or expired. */
  async findWorking(token: string): Promise<ShareLinkEntity | null> {
    const [link] = await this.db.manager.find(ShareLinkEntity, {
      where: { tokenHash: hashToken(token), revoked: false },
      relations: { ride: true },
    });
    return link?.ride && !haveSharesExpired(link.ride, this.clock.now()) ? link : null;
  }

  /** Made from the secret key, so a link can be shown again though the database can't give it away. */
  private tokenOf(linkId: string): string {
    return sign(`share ${linkId}`, this.config.secretKey).slice(0, TOKEN_CHARACTERS);
  }

  private present(link: ShareLinkEntity, ride: RideEntity): ShareLink {
    const token = this.tokenOf(link.id);
    return {
      id: link.id,
      rideId: link.rideId,
      token,
      url: new URL(`/share/${token}`, this.config.publicUrl).href,
      createdBy: link.createdBy,
      createdAt: link.createdAt.toISOString(),
      expiresAt: shareExpiry(ride, this.clock.now()).toISOString(),
      revoked: link.revoked,
    };
  }
}
