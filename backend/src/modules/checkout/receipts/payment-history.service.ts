import type { ListedPayment, Page, PageRequest } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, In } from 'typeorm';
import { mapPage } from '../../../common/paging/read-page.ts';
import { PackageEntity } from '../../packages/package.entity.ts';
import { Orders } from '../../payments/orders.service.ts';
import type { PaymentEntity } from '../../payments/payment.entity.ts';
import { presentPayment } from '../../payments/payment.view.ts';
import { RideEntity } from '../../rides/ride.entity.ts';

@Injectable()
export class PaymentHistory {
  constructor(
    private readonly db: DataSource,
    private readonly orders: Orders,
  ) {}

  async list(parentId: string, request: PageRequest): Promise<Page<ListedPayment>> {
    const page = await this.orders.list(parentId, request);
    const childIds = await this.childIdsOf(page.items);
    return mapPage(page, (payment) => ({
      ...presentPayment(payment),
      childId: childIds.get(payment.rideId ?? payment.packageId) ?? null,
    }));
  }

  /** By the id of the ride or package that was bought. */
  private async childIdsOf(payments: PaymentEntity[]): Promise<Map<string | null, string | null>> {
    const rides = await this.db.manager.find(RideEntity, {
      select: { id: true, childId: true },
      where: { id: In(payments.flatMap(({ rideId }) => rideId ?? [])) },
    });
    const packages = await this.db.manager.find(PackageEntity, {
      select: { id: true, series: { id: true, childId: true } },
      relations: { series: true },
      where: { id: In(payments.flatMap(({ packageId }) => packageId ?? [])) },
    });
    return new Map([
      ...rides.map(({ id, childId }) => [id, childId] as const),
      ...packages.map(({ id, series }) => [id, series.childId] as const),
    ]);
  }
}
