import { type Instant, type NoticeText, type NotificationKind, toWallTime } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Area } from '../../area/area.ts';
import { Notifier } from '../../notifications/notifier.service.ts';
import { childNameOf } from '../../rides/child-name.ts';
import type { RideEntity } from '../../rides/ride.entity.ts';

interface RideFacts {
  ride: RideEntity;
  /** An instant as the area's clocks show it. */
  timeOf: (at: Date | Instant) => string;
}

type Wording<Facts> = (facts: Facts) => NoticeText & { kind: NotificationKind };

export type ParentNotice = Wording<RideFacts & { child: string }>;
/** It stays in the driver's list after the ride, so it names neither the child nor a place. */
export type DriverNotice = Wording<RideFacts>;

@Injectable()
export class RideNotices {
  constructor(
    private readonly area: Area,
    private readonly notifier: Notifier,
  ) {}

  async tellParent(tx: EntityManager, ride: RideEntity, word: ParentNotice): Promise<void> {
    const text = word({ ride, timeOf: this.timeOf, child: await childNameOf(tx, ride) });
    await this.notifier.notify(tx, { ...text, userId: ride.parentId, rideId: ride.id });
  }

  /** Tells the ride's driver, unless another is named. */
  async tellDriver(
    tx: EntityManager,
    ride: RideEntity,
    word: DriverNotice,
    userId = ride.driverId,
  ): Promise<void> {
    const text = word({ ride, timeOf: this.timeOf });
    if (userId) await this.notifier.notify(tx, { ...text, userId, rideId: ride.id });
  }

  private readonly timeOf = (at: Date | Instant) => toWallTime(at, this.area.timeZone).time;
}
