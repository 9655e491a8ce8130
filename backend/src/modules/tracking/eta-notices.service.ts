import { dueEtaNotices, type EtaNotice, type NoticeText, toWallTime } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Clock } from '../../infra/clock/clock.ts';
import { Area } from '../area/area.ts';
import { type Notice, Notifier } from '../notifications/notifier.service.ts';
import { childNameOf } from '../rides/child-name.ts';
import { TrackEntity } from './track.entity.ts';
import type { TrackRow } from './tracked-ride.ts';

/** Tells a parent, once each, that the car is nearly there and that it is running late. */
@Injectable()
export class EtaNotices {
  constructor(
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly notifier: Notifier,
  ) {}

  /** The caller holds the rides. */
  async sendDue(tx: EntityManager, rides: TrackRow[]): Promise<void> {
    const now = this.clock.now();
    const notices: Notice[] = [];
    for (const ride of rides) {
      const kinds = dueEtaNotices(ride, now).filter((kind) => !ride.sentNotices.includes(kind));
      if (kinds.length === 0) continue;
      await tx.update(TrackEntity, ride.id, { sentNotices: [...ride.sentNotices, ...kinds] });
      const child = await childNameOf(tx, ride);
      const about = { userId: ride.parentId, rideId: ride.id };
      notices.push(...kinds.map((kind) => ({ ...about, kind, ...this.word(kind, ride, child) })));
    }
    await this.notifier.notifyAll(tx, notices);
  }

  private word(kind: EtaNotice, { status, etaAt }: TrackRow, child: string): NoticeText {
    const isEtaAhead = etaAt && etaAt >= this.clock.now();
    const place = status === 'onboard' ? 'the destination' : 'the pickup';
    return {
      title: `${child}'s ride is ${kind === 'late' ? 'running late' : 'nearly there'}`,
      body: isEtaAhead
        ? `The car should reach ${place} at about ${toWallTime(etaAt, this.area.timeZone).time}.`
        : `The car hasn't reached ${place} yet.`,
    };
  }
}
