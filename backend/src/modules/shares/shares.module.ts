import { Module } from '@nestjs/common';
import { RidesModule } from '../rides/rides.module.ts';
import { ExpiredLinksSweep } from './expired-links.sweep.ts';
import { ShareLinks } from './share-links.service.ts';
import { SharesController } from './shares.controller.ts';

@Module({
  imports: [RidesModule],
  controllers: [SharesController],
  providers: [ShareLinks, ExpiredLinksSweep],
  exports: [ShareLinks],
})
export class SharesModule {}
