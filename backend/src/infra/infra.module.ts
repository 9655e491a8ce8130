import { type DynamicModule, Module } from '@nestjs/common';
import { DiscoveryModule } from '@nestjs/core';
import { ScheduleModule } from '@nestjs/schedule';
import { Config } from '../config/config.ts';
import { Clock } from './clock/clock.ts';
import { EventBus } from './events/event-bus.ts';
import type { Gateways } from './gateways.ts';
import { PaymentProvider } from './payments/payment.provider.ts';
import { PushGateway } from './push/push.gateway.ts';
import { SmsGateway } from './sms/sms.gateway.ts';
import { Sweeper } from './sweeps/sweeper.ts';

/** What every module may inject: the settings, the gateways and the event bus. */
@Module({})
export class InfraModule {
  static forRoot(config: Config, gateways: Gateways): DynamicModule {
    const providers = [
      { provide: Config, useValue: config },
      { provide: Clock, ...gateways.clock },
      { provide: SmsGateway, ...gateways.sms },
      { provide: PushGateway, ...gateways.push },
      { provide: PaymentProvider, ...gateways.payments },
      EventBus,
      Sweeper,
    ];
    return {
      module: InfraModule,
      global: true,
      imports: [DiscoveryModule, ScheduleModule.forRoot()],
      providers,
      exports: providers,
    };
  }
}
