import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { RidesModule } from '../rides/rides.module.ts';
import { EtaNotices } from './eta-notices.service.ts';
import { LegRoutes } from './leg-routes.service.ts';
import { Legs } from './legs.service.ts';
import { PingIntake } from './ping-intake.service.ts';
import { PositionsController } from './positions.controller.ts';
import { ReportBatches } from './report-batches.service.ts';
import { FinishedTracksSweep } from './sweeps/finished-tracks.sweep.ts';
import { LateNoticesSweep } from './sweeps/late-notices.sweep.ts';
import { OldPingsSweep } from './sweeps/old-pings.sweep.ts';
import { SilentCarsSweep } from './sweeps/silent-cars.sweep.ts';
import { TrackWriter } from './track-writer.service.ts';

@Module({
  imports: [AlertsModule, NotificationsModule, RidesModule],
  controllers: [PositionsController],
  providers: [
    PingIntake,
    ReportBatches,
    Legs,
    LegRoutes,
    TrackWriter,
    EtaNotices,
    SilentCarsSweep,
    LateNoticesSweep,
    FinishedTracksSweep,
    OldPingsSweep,
  ],
  exports: [PingIntake, Legs],
})
export class TrackingModule {}
