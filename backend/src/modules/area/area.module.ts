import { Global, Module } from '@nestjs/common';
import { Config } from '../../config/config.ts';
import { Area, readArea } from './area.ts';
import { ServiceInfoController } from './service-info.controller.ts';

/** Global, because nearly every feature needs the area's time zone or its roads. */
@Global()
@Module({
  controllers: [ServiceInfoController],
  providers: [
    { provide: Area, inject: [Config], useFactory: (config: Config) => readArea(config.areaDir) },
  ],
  exports: [Area],
})
export class AreaModule {}
