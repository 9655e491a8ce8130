import { Module } from '@nestjs/common';
import { Alerts } from './alerts.service.ts';

@Module({ providers: [Alerts], exports: [Alerts] })
export class AlertsModule {}
