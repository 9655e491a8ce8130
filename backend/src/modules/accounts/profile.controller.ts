import type { User } from '@homebell/domain';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import {
  Caller,
  CallerSession,
  type Member,
  type Session,
} from '../../common/access/caller.decorator.ts';
import { SignUpDto } from './account.dto.ts';
import { presentUser } from './user.view.ts';
import { Users } from './users.service.ts';

@Controller('me')
export class ProfileController {
  constructor(private readonly users: Users) {}

  @Post()
  @Allow('newcomer', 'parent', 'driver')
  async signUp(@CallerSession() { phone }: Session, @Body() input: SignUpDto): Promise<User> {
    return presentUser(await this.users.signUp({ phone, role: input.role, name: input.name }));
  }

  @Get()
  @Allow('parent', 'driver', 'agent')
  async read(@Caller() caller: Member): Promise<User> {
    return presentUser(await this.users.read(caller.id));
  }
}
