import {
  checkMayDrive,
  type DriverDocument,
  type DriverDocuments,
  type LatLng,
  toWallTime,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { enforce, notFound, refused } from '../../common/errors/api.error.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { lockActiveAccount } from '../accounts/lock-account.ts';
import { Area } from '../area/area.ts';
import { FileLinks } from '../files/file-links.service.ts';
import { FileEntity } from '../files/file.entity.ts';
import { DriverEntity } from './driver.entity.ts';
import { lockDriver } from './lock-driver.ts';
import { takeOffline } from './take-offline.ts';

const NOT_SUBMITTED = { code: 'notVerified', message: 'Send us your documents first.' };

@Injectable()
export class Drivers {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly links: FileLinks,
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

  /** For the driver and for agents, and nobody else. */
  async documentsOf(driver: DriverEntity): Promise<DriverDocuments> {
    return {
      photo: await this.documentIn(driver.photoFileId),
      licence: await this.documentIn(driver.licenceFileId),
      registration: await this.documentIn(driver.registrationFileId),
    };
  }

  async goOnline(id: string, position: LatLng): Promise<void> {
    await this.db.transaction(async (tx) => {
      await lockActiveAccount(tx, id);
      const driver = await lockDriver(tx, id);
      if (!driver) throw refused(NOT_SUBMITTED);
      enforce(checkMayDrive(driver, toWallTime(this.clock.now(), this.area.timeZone).date));

      const lapsesInARow = driver.online ? driver.lapsesInARow : 0;
      await tx.update(DriverEntity, id, { online: true, position, lapsesInARow });
    });
  }

  async goOffline(id: string): Promise<void> {
    await takeOffline(this.db.manager, id);
  }

  /** A refresh that was on its way when the driver went offline must not bring them back. */
  async moveIfOnline(id: string, position: LatLng): Promise<void> {
    await this.db.manager.update(DriverEntity, { id, online: true }, { position });
  }

  private async documentIn(id: string | null): Promise<DriverDocument | null> {
    const url = this.links.urlOf(id);
    if (!id || !url) return null;
    const contentType = 'application/pdf';
    return { url, isPdf: await this.db.manager.existsBy(FileEntity, { id, contentType }) };
  }
}
