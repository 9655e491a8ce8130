import { checkMayDrive, type LatLng, toWallTime } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { enforce, notFound, refused } from '../../common/errors/api.error.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { ROW_LOCK } from '../../infra/database/locks.ts';
import { lockActiveAccount } from '../accounts/lock-account.ts';
import { Area } from '../area/area.ts';
import { DriverEntity } from './driver.entity.ts';

const NOT_SUBMITTED = { code: 'notVerified', message: 'Send us your documents first.' };

@Injectable()
export class Drivers {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
  ) {}

  async read(id: string): Promise<DriverEntity> {
    const driver = await this.db
      .createQueryBuilder(DriverEntity, 'driver')
      .innerJoinAndSelect('driver.user', 'user')
      .where({ id })
      .getOne();
    if (!driver) throw notFound('driver');
    return driver;
  }

  /** Also how an online driver's phone refreshes its position. */
  async goOnline(id: string, position: LatLng): Promise<void> {
    await this.db.transaction(async (tx) => {
      await lockActiveAccount(tx, id);
      const driver = await tx.findOne(DriverEntity, { where: { id }, lock: ROW_LOCK });
      if (!driver) throw refused(NOT_SUBMITTED);
      enforce(checkMayDrive(driver, toWallTime(this.clock.now(), this.area.timeZone).date));

      const lapsesInARow = driver.online ? driver.lapsesInARow : 0;
      await tx.update(DriverEntity, id, { online: true, position, lapsesInARow });
    });
  }

  async goOffline(id: string): Promise<void> {
    await this.db.manager.update(DriverEntity, id, { online: false, position: null });
  }
}
