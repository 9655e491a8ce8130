import type { Notification, NotificationSettings, Page } from '@homebell/domain';
import { Body, Controller, Get, HttpCode, HttpStatus, Post, Put, Query } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import {
  Caller,
  CallerSession,
  type Member,
  type Session,
} from '../../common/access/caller.decorator.ts';
import { PageDto } from '../../common/paging/page.dto.ts';
import { mapPage } from '../../common/paging/read-page.ts';
import { PushGateway } from '../../infra/push/push.gateway.ts';
import { Inbox } from './inbox.service.ts';
import { NotificationSettingsDto, PushTokenDto } from './notification.dto.ts';
import { presentNotification } from './notification.view.ts';

@Controller('notifications')
@Allow('parent', 'driver', 'agent')
export class InboxController {
  constructor(
    private readonly inbox: Inbox,
    private readonly push: PushGateway,
  ) {}

  @Get()
  async list(@Caller() user: Member, @Query() page: PageDto): Promise<Page<Notification>> {
    return mapPage(await this.inbox.list(user.id, page), presentNotification);
  }

  @Post('read')
  @HttpCode(HttpStatus.NO_CONTENT)
  readAll(@Caller() user: Member): Promise<void> {
    return this.inbox.readAll(user.id);
  }

  @Get('settings')
  settings(@Caller() user: Member): Promise<NotificationSettings> {
    return this.inbox.settings(user.id);
  }

  @Put('settings')
  async saveSettings(
    @Caller() user: Member,
    @Body() settings: NotificationSettingsDto,
  ): Promise<NotificationSettings> {
    await this.inbox.saveSettings(user.id, settings);
    return this.inbox.settings(user.id);
  }

  @Put('push-token')
  @HttpCode(HttpStatus.NO_CONTENT)
  registerPhone(
    @Caller() user: Member,
    @CallerSession() session: Session,
    @Body() { token, platform }: PushTokenDto,
  ): Promise<void> {
    return this.push.register({ token, platform, userId: user.id, sessionId: session.id });
  }
}
