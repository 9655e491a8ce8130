import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PaymentsModule } from '../payments/payments.module.ts';
import { RidesModule } from '../rides/rides.module.ts';
import { TrackingModule } from '../tracking/tracking.module.ts';
import { ExpiredLicencesSweep } from './hand-backs/expired-licences.sweep.ts';
import { HandBacks } from './hand-backs/hand-backs.service.ts';
import { StandDowns } from './hand-backs/stand-downs.service.ts';
import { LateDriversSweep } from './lateness/late-drivers.sweep.ts';
import { OverdueRidesSweep } from './lateness/overdue-rides.sweep.ts';
import { RunningLateController } from './lateness/running-late.controller.ts';
import { RunningLate } from './lateness/running-late.service.ts';
import { StartTimesSweep } from './lateness/start-times.sweep.ts';
import { RideNotices } from './notices/ride-notices.service.ts';
import { Answers } from './offers/answers.service.ts';
import { Assignments } from './offers/assignments.service.ts';
import { OffersController } from './offers/offers.controller.ts';
import { Offers } from './offers/offers.service.ts';
import { SpentOffersSweep } from './offers/spent-offers.sweep.ts';
import { Drives } from './reach/drives.service.ts';
import { Reach } from './reach/reach.service.ts';
import { DriverChooser } from './search/driver-chooser.service.ts';
import { NoDriverSweep } from './search/no-driver.sweep.ts';
import { OfferSender } from './search/offer-sender.service.ts';
import { SearchSweep } from './search/search.sweep.ts';
import { StepRecorder } from './steps/step-recorder.service.ts';
import { StepsController } from './steps/steps.controller.ts';
import { Steps } from './steps/steps.service.ts';
import { StrayPickups } from './steps/stray-pickups.service.ts';

@Module({
  imports: [AlertsModule, NotificationsModule, PaymentsModule, RidesModule, TrackingModule],
  controllers: [OffersController, StepsController, RunningLateController],
  providers: [
    RideNotices,
    Drives,
    Reach,
    Offers,
    Answers,
    Assignments,
    SpentOffersSweep,
    HandBacks,
    StandDowns,
    ExpiredLicencesSweep,
    RunningLate,
    StartTimesSweep,
    LateDriversSweep,
    OverdueRidesSweep,
    DriverChooser,
    OfferSender,
    NoDriverSweep,
    SearchSweep,
    Steps,
    StepRecorder,
    StrayPickups,
  ],
  exports: [HandBacks, StandDowns],
})
export class DispatchModule {}
