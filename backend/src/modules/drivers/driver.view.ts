import type { Driver, DriverCard } from '@homebell/domain';
import type { FileLinks } from '../files/file-links.service.ts';
import type { DriverEntity } from './driver.entity.ts';

export function presentDriverCard(driver: DriverEntity, links: FileLinks): DriverCard {
  const { starsTotal, ratingCount } = driver;
  return {
    name: driver.user.name,
    photoUrl: links.urlOf(driver.photoFileId),
    vehicle: driver.vehicle,
    ratingAvg: ratingCount > 0 ? Math.round((starsTotal * 10) / ratingCount) / 10 : null,
    ratingCount,
  };
}

export function presentDriver(driver: DriverEntity, links: FileLinks): Driver {
  return {
    ...presentDriverCard(driver, links),
    userId: driver.id,
    licenceNo: driver.licenceNo,
    licenceExpiry: driver.licenceExpiry,
    verificationStatus: driver.verificationStatus,
    rejectReason: driver.rejectReason,
    backgroundCheckDate: driver.backgroundCheckDate,
    online: driver.online,
  };
}
