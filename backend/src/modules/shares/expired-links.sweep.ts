import { SHARE_AFTERLIFE_MINUTES } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import { DataSource } from 'typeorm';
import { Clock } from '../../infra/clock/clock.ts';
import { EventBus } from '../../infra/events/event-bus.ts';
import { sweepRows } from '../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../infra/sweeps/sweep.decorator.ts';
import { RideEndedBy } from '../rides/ride-ended-by.ts';
import { ShareLinkEntity } from './share-link.entity.ts';

/** Deletes dead links and closes their sockets, so the table holds only those of current rides. */
@Injectable()
@RunsEvery({ seconds: 5 })
export class ExpiredLinksSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly events: EventBus,
  ) {}

  run(): Promise<number> {
    const endedBy = subMinutes(this.clock.now(), SHARE_AFTERLIFE_MINUTES);
    const rideId = RideEndedBy(endedBy);
    return sweepRows(this.db, ShareLinkEntity, { rideId }, async (tx, { id }) => {
      await tx.delete(ShareLinkEntity, id);
      await this.events.publish(tx, 'accessEnded', { grantId: id });
    });
  }
}
