import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { RidesModule } from '../rides/rides.module.ts';
import { CreditsController } from './credits/credits.controller.ts';
import { Credits } from './credits/credits.service.ts';
import { DaysOffRemovals } from './days-off/days-off-removals.service.ts';
import { DaysOffController } from './days-off/days-off.controller.ts';
import { FamilyDaysOff } from './days-off/days-off.service.ts';
import { EndingController } from './ending/ending.controller.ts';
import { SeriesEndings } from './ending/series-endings.service.ts';
import { Settlements } from './ending/settlements.service.ts';
import { SettlementsSweep } from './ending/settlements.sweep.ts';
import { PackageReader } from './package-reader.service.ts';
import { PackagesController } from './packages.controller.ts';
import { PackageOrders } from './purchase/package-orders.service.ts';
import { PackageQuotes } from './purchase/package-quotes.service.ts';
import { PackageStarts } from './purchase/package-starts.service.ts';
import { UnpaidPackagesSweep } from './purchase/unpaid-packages.sweep.ts';
import { RenewalChargesSweep } from './renewal/renewal-charges.sweep.ts';
import { RenewalChoices } from './renewal/renewal-choices.service.ts';
import { RenewalController } from './renewal/renewal.controller.ts';
import { Renewals } from './renewal/renewals.service.ts';
import { RenewalsSweep } from './renewal/renewals.sweep.ts';
import { SchoolCalendars } from './school-calendars.service.ts';
import { SchoolRuns } from './school-runs.service.ts';
import { RideMoves } from './times/ride-moves.service.ts';
import { Slots } from './times/slots.service.ts';
import { TimesChanges } from './times/times-changes.service.ts';
import { TimesController } from './times/times.controller.ts';
import { Timings } from './times/timings.service.ts';

@Module({
  imports: [NotificationsModule, PaymentsModule, RidesModule],
  controllers: [
    PackagesController,
    CreditsController,
    RenewalController,
    EndingController,
    DaysOffController,
    TimesController,
  ],
  providers: [
    PackageReader,
    SchoolCalendars,
    SchoolRuns,
    PackageQuotes,
    PackageOrders,
    PackageStarts,
    UnpaidPackagesSweep,
    Credits,
    Renewals,
    RenewalChoices,
    RenewalChargesSweep,
    RenewalsSweep,
    SeriesEndings,
    Settlements,
    SettlementsSweep,
    FamilyDaysOff,
    DaysOffRemovals,
    Slots,
    Timings,
    RideMoves,
    TimesChanges,
  ],
  exports: [PackageStarts, SeriesEndings],
})
export class PackagesModule {}
