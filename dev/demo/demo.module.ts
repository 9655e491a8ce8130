import { ChatModule } from '@homebell/backend/modules/chat/chat.module';
import { Module } from '@nestjs/common';
import { APP_INTERCEPTOR } from '@nestjs/core';
import { DevModule } from '../server/dev.module.ts';
import { DemoController } from './demo.controller.ts';
import { Demo } from './demo.service.ts';
import { FastForward } from './fast-forward.service.ts';
import { Fleet } from './fleet.sweep.ts';
import { SignInWatcher } from './sign-in-watcher.ts';
import { SupportQueues } from './support-queues.service.ts';

@Module({
  imports: [DevModule, ChatModule],
  controllers: [DemoController],
  providers: [
    Demo,
    FastForward,
    Fleet,
    SupportQueues,
    { provide: APP_INTERCEPTOR, useClass: SignInWatcher },
  ],
})
export class DemoModule {}
