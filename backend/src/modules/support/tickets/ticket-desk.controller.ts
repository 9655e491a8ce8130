import type { ChatMessage, Page, Ticket, TicketDetail, TicketMessage } from '@homebell/domain';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { PageDto } from '../../../common/paging/page.dto.ts';
import { ChatInputDto } from '../../chat/chat.dto.ts';
import { TicketClosureDto, TicketFilterDto } from '../support.dto.ts';
import { TicketDesk } from './ticket-desk.service.ts';

@Controller('support/tickets')
@Allow('agent')
export class TicketDeskController {
  constructor(private readonly desk: TicketDesk) {}

  @Get()
  list(@Query() filter: TicketFilterDto): Promise<Page<Ticket>> {
    return this.desk.list(filter);
  }

  @Get(':id')
  read(@IdParam('ticket') id: string): Promise<TicketDetail> {
    return this.desk.read(id);
  }

  @Get(':id/messages')
  messages(@IdParam('ticket') id: string, @Query() page: PageDto): Promise<Page<TicketMessage>> {
    return this.desk.messages(id, page);
  }

  @Post(':id/messages')
  reply(
    @Caller() agent: Member,
    @IdParam('ticket') id: string,
    @Body() input: ChatInputDto,
  ): Promise<ChatMessage> {
    return this.desk.reply(agent, id, input);
  }

  @Post(':id/close')
  @HttpCode(HttpStatus.OK)
  async close(
    @Caller() agent: Member,
    @IdParam('ticket') id: string,
    @Body() closure: TicketClosureDto,
  ): Promise<TicketDetail> {
    await this.desk.close(agent, id, closure);
    return this.desk.read(id);
  }
}
