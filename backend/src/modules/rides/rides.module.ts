import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.ts';
import { FilesModule } from '../files/files.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { Cancellations } from './cancellations.service.ts';
import { QuickRides } from './quick-rides.service.ts';
import { RideReader } from './ride-reader.service.ts';
import { RideWriter } from './ride-writer.service.ts';
import { RidesController } from './rides.controller.ts';
import { UnpaidRidesSweep } from './unpaid-rides.sweep.ts';

@Module({
  imports: [AlertsModule, FilesModule, NotificationsModule, PaymentsModule],
  controllers: [RidesController],
  providers: [RideReader, RideWriter, QuickRides, Cancellations, UnpaidRidesSweep],
  exports: [RideReader, RideWriter, QuickRides, Cancellations],
})
export class RidesModule {}
