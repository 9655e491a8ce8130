import { Module } from '@nestjs/common';
import { ChatModule } from '../chat/chat.module.ts';
import { DispatchModule } from '../dispatch/dispatch.module.ts';
import { DriversModule } from '../drivers/drivers.module.ts';
import { FilesModule } from '../files/files.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { RidesModule } from '../rides/rides.module.ts';
import { SosModule } from '../sos/sos.module.ts';
import { AgentActions } from './agent-actions.service.ts';
import { AlertDeskController } from './alerts/alert-desk.controller.ts';
import { AlertDesk } from './alerts/alert-desk.service.ts';
import { CountsController } from './counts.controller.ts';
import { DriverDeskController } from './drivers/driver-desk.controller.ts';
import { DriverDesk } from './drivers/driver-desk.service.ts';
import { Verdicts } from './drivers/verdicts.service.ts';
import { PaymentDeskController } from './payments/payment-desk.controller.ts';
import { PaymentDesk } from './payments/payment-desk.service.ts';
import { PeopleDeskController } from './people/people-desk.controller.ts';
import { PeopleDesk } from './people/people-desk.service.ts';
import { RideDeskController } from './rides/ride-desk.controller.ts';
import { RideDesk } from './rides/ride-desk.service.ts';
import { RideRemedies } from './rides/ride-remedies.service.ts';
import { SosDeskController } from './sos/sos-desk.controller.ts';
import { SosDesk } from './sos/sos-desk.service.ts';
import { TicketDeskController } from './tickets/ticket-desk.controller.ts';
import { TicketDesk } from './tickets/ticket-desk.service.ts';

/** The console's routes. A "desk" is one queue as agents see it, with its actions. */
@Module({
  imports: [
    ChatModule,
    DispatchModule,
    DriversModule,
    FilesModule,
    NotificationsModule,
    PaymentsModule,
    RidesModule,
    SosModule,
  ],
  controllers: [
    CountsController,
    SosDeskController,
    AlertDeskController,
    RideDeskController,
    DriverDeskController,
    TicketDeskController,
    PaymentDeskController,
    PeopleDeskController,
  ],
  providers: [
    AgentActions,
    SosDesk,
    AlertDesk,
    RideDesk,
    RideRemedies,
    DriverDesk,
    Verdicts,
    TicketDesk,
    PaymentDesk,
    PeopleDesk,
  ],
})
export class SupportModule {}
