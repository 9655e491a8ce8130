import { Module } from '@nestjs/common';
import { InboxController } from './inbox.controller.ts';
import { Inbox } from './inbox.service.ts';
import { Notifier } from './notifier.service.ts';
import { PushSweep } from './push.sweep.ts';

@Module({
  controllers: [InboxController],
  providers: [Inbox, Notifier, PushSweep],
  exports: [Notifier],
})
export class NotificationsModule {}
