import type { Type } from '@nestjs/common';
import type { Clock } from './clock/clock.ts';
import type { PaymentProvider } from './payments/payment.provider.ts';
import type { PushGateway } from './push/push.gateway.ts';
import type { SmsGateway } from './sms/sms.gateway.ts';

/** A ready object, or a class that Nest builds with the settings and database it asks for. */
type Supplied<Gateway> = { useValue: Gateway } | { useClass: Type<Gateway> };

/** The outside world, as an entry point hands it to `createApp`. */
export interface Gateways {
  clock: Supplied<Clock>;
  sms: Supplied<SmsGateway>;
  push: Supplied<PushGateway>;
  payments: Supplied<PaymentProvider>;
}
