import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { RidesModule } from '../rides/rides.module.ts';
import { Settlements } from './ending/settlements.service.ts';
import { PackageReader } from './package-reader.service.ts';
import { PackagesController } from './packages.controller.ts';
import { PackageOrders } from './purchase/package-orders.service.ts';
import { PackageQuotes } from './purchase/package-quotes.service.ts';
import { PackageStarts } from './purchase/package-starts.service.ts';
import { UnpaidPackagesSweep } from './purchase/unpaid-packages.sweep.ts';
import { SchoolCalendars } from './school-calendars.service.ts';
import { SchoolRuns } from './school-runs.service.ts';

@Module({
  imports: [NotificationsModule, PaymentsModule, RidesModule],
  controllers: [PackagesController],
  providers: [
    PackageReader,
    SchoolCalendars,
    SchoolRuns,
    PackageQuotes,
    PackageOrders,
    PackageStarts,
    UnpaidPackagesSweep,
    Settlements,
  ],
  exports: [PackageStarts],
})
export class PackagesModule {}
