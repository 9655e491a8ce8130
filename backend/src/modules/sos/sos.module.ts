import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { EscalationSweep } from './escalation.sweep.ts';
import { OldSosPositionsSweep } from './old-positions.sweep.ts';
import { RideSosController } from './ride-sos.controller.ts';
import { SosEvents } from './sos-events.service.ts';
import { SosTextsSweep } from './sos-texts.sweep.ts';
import { SosController } from './sos.controller.ts';

@Module({
  imports: [NotificationsModule],
  controllers: [SosController, RideSosController],
  providers: [SosEvents, EscalationSweep, SosTextsSweep, OldSosPositionsSweep],
  exports: [SosEvents],
})
export class SosModule {}
