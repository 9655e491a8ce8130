import {
  type CancellationConsent,
  cancellationFee,
  type CancellationPreview,
  checkConsent,
} from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { enforce } from '../../../common/errors/api.error.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { lockAccount } from '../../accounts/lock-account.ts';
import { Area } from '../../area/area.ts';
import { Cancellations } from '../../rides/cancellations.service.ts';
import { forgetDaysOffOfChild } from '../erase-packages.ts';
import { findPackages, findPaidPackage } from '../find-package.ts';
import { openRidesOfPackages, ridesOfPackages, type SchoolRide } from '../package-rides.ts';
import type { PackageEntity } from '../package.entity.ts';
import { isCancellable, previewCancelling } from '../preview-cancelling.ts';
import { RenewalChoices } from '../renewal/renewal-choices.service.ts';
import { SeriesEntity } from '../series.entity.ts';
import { refundOnEnding, Settlements } from './settlements.service.ts';

interface Ending {
  by: Member;
  reason: 'packageCancelled' | 'accountDeletion';
  consent?: CancellationConsent;
}

function refundIfCancelled(period: PackageEntity, rides: SchoolRide[], now: Date): number {
  const afterwards = rides
    .filter(({ packageId }) => packageId === period.id)
    .map((ride) =>
      isCancellable(ride)
        ? { status: 'cancelled' as const, cancelFeeMinor: cancellationFee(ride, now) }
        : ride,
    );
  return refundOnEnding(period, afterwards);
}

/** Ends whole series: renewal stops, open rides are cancelled, and each period settles. */
@Injectable()
export class SeriesEndings {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly renewal: RenewalChoices,
    private readonly cancellations: Cancellations,
    private readonly settlements: Settlements,
  ) {}

  async preview(parent: Member, packageId: string): Promise<CancellationPreview> {
    const { manager } = this.db;
    const { seriesId } = await findPaidPackage(manager, parent.id, packageId);
    const periods = await findPackages(manager, { seriesId, status: 'active' });
    const rides = await ridesOfPackages(manager, periods);
    const now = this.clock.now();
    return {
      ...(await previewCancelling(manager, rides, now, this.area.timeZone)),
      refundMinor: periods.reduce((sum, one) => sum + refundIfCancelled(one, rides, now), 0),
      credits: 0,
    };
  }

  async cancel(parent: Member, packageId: string, consent: CancellationConsent): Promise<void> {
    await this.db.transaction(async (tx) => {
      await lockAccount(tx, parent.id);
      const { series } = await findPaidPackage(tx, parent.id, packageId);
      await this.end(tx, series, { by: parent, reason: 'packageCancelled', consent });
    });
  }

  /** For a child who is about to be deleted. The caller holds the account. */
  async endForChild(tx: EntityManager, parent: Member, childId: string): Promise<void> {
    for (const series of await tx.findBy(SeriesEntity, { parentId: parent.id, childId })) {
      await this.end(tx, series, { by: parent, reason: 'packageCancelled' });
    }
    await forgetDaysOffOfChild(tx, parent.id, childId);
  }

  /** For a deletion request, so free of charge. The caller holds the account. */
  async endForAccount(tx: EntityManager, parent: Member): Promise<void> {
    for (const series of await tx.findBy(SeriesEntity, { parentId: parent.id })) {
      await this.end(tx, series, { by: parent, reason: 'accountDeletion' });
    }
  }

  private async end(tx: EntityManager, series: SeriesEntity, { by, reason, consent }: Ending) {
    await this.renewal.turnOff(tx, series);
    const periods = await findPackages(tx, { seriesId: series.id, status: 'active' });
    if (periods.length === 0) return;

    const rides = await openRidesOfPackages(tx, periods, { lock: true });
    const now = this.clock.now();
    if (consent) {
      const { feeMinor } = await previewCancelling(tx, rides, now, this.area.timeZone);
      enforce(checkConsent(consent, feeMinor));
    }
    await this.cancellations.cancelAll(tx, rides.filter(isCancellable), { by, reason }, (ride) =>
      reason === 'accountDeletion' ? 0 : cancellationFee(ride, now),
    );
    for (const period of periods) await this.settlements.settle(tx, period, 'cancelled');
  }
}
