import { Module } from '@nestjs/common';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { ChatFrames } from './chat-frames.service.ts';
import { ChatReader } from './chat-reader.service.ts';
import { ChatWriter } from './chat-writer.service.ts';
import { ChatController } from './chat.controller.ts';
import { UnseenMessagesSweep } from './unseen-messages.sweep.ts';

@Module({
  imports: [NotificationsModule],
  controllers: [ChatController],
  providers: [ChatFrames, ChatReader, ChatWriter, UnseenMessagesSweep],
  exports: [ChatFrames, ChatWriter],
})
export class ChatModule {}
