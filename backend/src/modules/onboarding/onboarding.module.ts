import { Module } from '@nestjs/common';
import { DispatchModule } from '../dispatch/dispatch.module.ts';
import { DriversModule } from '../drivers/drivers.module.ts';
import { FilesModule } from '../files/files.module.ts';
import { DocumentsController } from './documents.controller.ts';
import { NameController } from './name.controller.ts';
import { Submissions } from './submissions.service.ts';

@Module({
  imports: [DispatchModule, DriversModule, FilesModule],
  controllers: [DocumentsController, NameController],
  providers: [Submissions],
})
export class OnboardingModule {}
