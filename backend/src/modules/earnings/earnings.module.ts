import { Module } from '@nestjs/common';
import { EarningsController } from './earnings.controller.ts';
import { Earnings } from './earnings.service.ts';

@Module({ controllers: [EarningsController], providers: [Earnings] })
export class EarningsModule {}
