import { type AgentActionKind, formatWallTime, toWallTime } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { lockAccount } from '../../accounts/lock-account.ts';
import { Area } from '../../area/area.ts';
import { HandBacks } from '../../dispatch/hand-backs/hand-backs.service.ts';
import { Notifier } from '../../notifications/notifier.service.ts';
import { Cancellations } from '../../rides/cancellations.service.ts';
import { childNameOf } from '../../rides/child-name.ts';
import { findRide, lockRide } from '../../rides/find-ride.ts';
import { RideWriter } from '../../rides/ride-writer.service.ts';
import type { RideEntity } from '../../rides/ride.entity.ts';
import { AgentActions } from '../agent-actions.service.ts';

interface Remedy {
  by: Member;
  note: string;
}

/** What an agent can do about a stuck ride. The parent sees the note in the ride's timeline. */
@Injectable()
export class RideRemedies {
  constructor(
    private readonly db: DataSource,
    private readonly area: Area,
    private readonly writer: RideWriter,
    private readonly cancellations: Cancellations,
    private readonly handBacks: HandBacks,
    private readonly notifier: Notifier,
    private readonly actions: AgentActions,
  ) {}

  complete(rideId: string, remedy: Remedy): Promise<void> {
    return this.apply(rideId, 'rideCompleted', remedy, async (tx, ride) => {
      await this.writer.changeStatus(tx, rideId, { to: 'completed', ...remedy });

      const notice = { kind: 'droppedOff', rideId, title: 'Ride completed by support' } as const;
      const body = `Support has recorded ${await childNameOf(tx, ride)} as dropped off. Open the ride for their note.`;
      await this.notifier.notify(tx, { ...notice, userId: ride.parentId, body });
      if (!ride.driverId) return;
      const thanks = 'There is nothing more to do for this ride. It counts towards your earnings.';
      await this.notifier.notify(tx, { ...notice, userId: ride.driverId, body: thanks });
    });
  }

  cancel(rideId: string, remedy: Remedy): Promise<void> {
    return this.apply(rideId, 'rideCancelled', remedy, async (tx, ride) => {
      await this.cancellations.cancel(tx, ride, { reason: 'support', feeMinor: 0, ...remedy });

      const when = formatWallTime(toWallTime(ride.scheduledAt, this.area.timeZone));
      await this.notifier.notify(tx, {
        userId: ride.parentId,
        kind: 'cancelled',
        rideId,
        title: `${await childNameOf(tx, ride)}'s ride is cancelled`,
        body: `Support cancelled the ride on ${when}, free of charge. Open it for their note.`,
      });
    });
  }

  handBack(rideId: string, remedy: Remedy): Promise<void> {
    return this.apply(rideId, 'rideHandedBack', remedy, (tx, ride) =>
      this.handBacks.handBack(tx, ride, remedy),
    );
  }

  private apply(
    rideId: string,
    kind: AgentActionKind,
    { by, note }: Remedy,
    change: (tx: EntityManager, ride: RideEntity) => Promise<unknown>,
  ): Promise<void> {
    return this.db.transaction(async (tx) => {
      const { parentId } = await findRide(tx, by, rideId);
      await lockAccount(tx, parentId);
      await change(tx, await lockRide(tx, by, rideId));
      await this.actions.record(tx, by, { kind, subjectId: rideId, aboutUserId: parentId, note });
    });
  }
}
