import { Global, Module } from '@nestjs/common';
import { Config } from '../../config/config.ts';
import { Area, readArea } from './area.ts';
import { MapModule } from './map/map.module.ts';
import { Roads } from './roads/roads.ts';
import { RouteController } from './roads/route.controller.ts';
import { ServiceInfoController } from './service-info.controller.ts';
import { TravelHistory } from './travel-times/travel-history.ts';
import { TravelTimes } from './travel-times/travel-times.ts';

/** Global, because nearly every feature needs the area's time zone or its roads. */
@Global()
@Module({
  imports: [MapModule],
  controllers: [ServiceInfoController, RouteController],
  providers: [
    { provide: Area, inject: [Config], useFactory: (config: Config) => readArea(config.areaDir) },
    Roads,
    TravelTimes,
    TravelHistory,
  ],
  exports: [Area, Roads, TravelTimes, TravelHistory],
})
export class AreaModule {}
