import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.ts';
import { DriverController } from './driver.controller.ts';
import { Drivers } from './drivers.service.ts';

@Module({
  imports: [FilesModule],
  controllers: [DriverController],
  providers: [Drivers],
  exports: [Drivers],
})
export class DriversModule {}
