import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { EscalationSweep } from './escalation.sweep.ts';
import { OldSosPositionsSweep } from './old-positions.sweep.ts';
import { SosEvents } from './sos-events.service.ts';
import { SosTextsSweep } from './sos-texts.sweep.ts';
import { SosController } from './sos.controller.ts';

@Module({
  imports: [NotificationsModule],
  controllers: [SosController],
  providers: [SosEvents, EscalationSweep, SosTextsSweep, OldSosPositionsSweep],
  exports: [SosEvents],
})
export class SosModule {}
