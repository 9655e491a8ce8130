import type { ChatMessage, Page } from '@homebell/domain';
import { Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { IdParam } from '../../common/input/id-param.decorator.ts';
import { mapPage } from '../../common/paging/read-page.ts';
import { ChatReader } from './chat-reader.service.ts';
import { ChatHistoryDto } from './chat.dto.ts';
import { presentMessage } from './chat.view.ts';

@Controller('messages')
@Allow('parent', 'driver')
export class ChatController {
  constructor(private readonly reader: ChatReader) {}

  @Get()
  async history(
    @Caller() user: Member,
    @Query() request: ChatHistoryDto,
  ): Promise<Page<ChatMessage>> {
    return mapPage(await this.reader.history(user, request), presentMessage);
  }

  @Post(':id/seen')
  @HttpCode(HttpStatus.NO_CONTENT)
  markSeen(@Caller() user: Member, @IdParam('message') id: string): Promise<void> {
    return this.reader.markSeen(user, id);
  }
}
