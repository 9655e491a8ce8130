import type { DeletionPreview, User } from '@homebell/domain';
import { Controller, Delete, Get, HttpCode, HttpStatus, Post } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { presentUser } from '../../accounts/user.view.ts';
import { DeletionRequests } from './deletion-requests.service.ts';

@Controller('me/deletion')
@Allow('parent', 'driver')
export class DeletionController {
  constructor(private readonly requests: DeletionRequests) {}

  @Get('preview')
  preview(@Caller() caller: Member): Promise<DeletionPreview> {
    return this.requests.preview(caller);
  }

  @Post()
  @HttpCode(HttpStatus.OK)
  async request(@Caller() caller: Member): Promise<User> {
    return presentUser(await this.requests.make(caller));
  }

  @Delete()
  async withdraw(@Caller() caller: Member): Promise<User> {
    return presentUser(await this.requests.withdraw(caller));
  }
}
