import {
  addLocalDays,
  isLocalDate,
  type Page,
  type Ride,
  type RideDetail,
  type RideFilter,
  startOfLocalDay,
  toWallTime,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { subMilliseconds } from 'date-fns';
import { DataSource, In, IsNull, LessThanOrEqual, MoreThanOrEqual, Not } from 'typeorm';
import { notFound } from '../../common/errors/api.error.ts';
import { mapPage, readPage } from '../../common/paging/read-page.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { Area } from '../area/area.ts';
import { FileLinks } from '../files/file-links.service.ts';
import type { Actor } from './actor.ts';
import { ridesOpenTo } from './find-ride.ts';
import { RideEventEntity } from './ride-event.entity.ts';
import { RideEntity } from './ride.entity.ts';
import { presentRide, presentTimelineEntry, type RideViewing } from './ride.view.ts';

/** Rides as a given viewer may see them. */
@Injectable()
export class RideReader {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly links: FileLinks,
  ) {}

  async read(viewer: Actor, id: string): Promise<RideDetail> {
    const [ride] = await this.readMany(viewer, [id]);
    if (!ride) throw notFound('ride');
    const events = await this.db.manager.find(RideEventEntity, {
      where: { rideId: id },
      order: { id: 'ASC' },
    });
    return { ...ride, timeline: events.map((event) => presentTimelineEntry(event, viewer)) };
  }

  async readMany(viewer: Actor, ids: string[]): Promise<Ride[]> {
    const query = this.ridesOf(viewer).andWhere({ id: In(ids) });
    const viewing = this.viewingBy(viewer);
    return (await query.getMany()).map((ride) => presentRide(ride, viewing));
  }

  async list(viewer: Actor, filter: RideFilter): Promise<Page<Ride>> {
    const { packageId, childId, from, to, phase } = filter;
    const query = this.ridesOf(viewer).andWhere("ride.cancelReason IS DISTINCT FROM 'unpaid'");
    if (packageId) query.andWhere({ packageId });
    if (childId) query.andWhere({ childId });
    if (from) query.andWhere({ scheduledAt: MoreThanOrEqual(this.startOf(from)) });
    if (to) query.andWhere({ scheduledAt: LessThanOrEqual(this.endOf(to)) });
    if (phase) query.andWhere({ endedAt: phase === 'open' ? IsNull() : Not(IsNull()) });

    const direction = phase === 'ended' ? 'DESC' : 'ASC';
    const page = await readPage(query, { by: 'scheduledAt', direction }, filter);
    const viewing = this.viewingBy(viewer);
    return mapPage(page, (ride) => presentRide(ride, viewing));
  }

  private ridesOf(viewer: Actor) {
    return this.db
      .createQueryBuilder(RideEntity, 'ride')
      .leftJoinAndSelect('ride.child', 'child')
      .leftJoinAndSelect('ride.driver', 'driver')
      .leftJoinAndSelect('driver.user', 'user')
      .where(ridesOpenTo(viewer));
  }

  private viewingBy(viewer: Actor): RideViewing {
    const today = toWallTime(this.clock.now(), this.area.timeZone).date;
    return { viewer, today, links: this.links };
  }

  private startOf(dayOrInstant: string): Date {
    if (!isLocalDate(dayOrInstant)) return new Date(dayOrInstant);
    return startOfLocalDay(dayOrInstant, this.area.timeZone);
  }

  private endOf(dayOrInstant: string): Date {
    if (!isLocalDate(dayOrInstant)) return new Date(dayOrInstant);
    return subMilliseconds(this.startOf(addLocalDays(dayOrInstant, 1)), 1);
  }
}
