import type { User } from '@homebell/domain';
import { Body, Controller, Patch } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { ProfileDto } from '../accounts/account.dto.ts';
import { presentUser } from '../accounts/user.view.ts';
import { Submissions } from './submissions.service.ts';

/** Anyone's change of name comes here, since a driver's is part of what an agent has checked. */
@Controller('me')
export class NameController {
  constructor(private readonly submissions: Submissions) {}

  @Patch()
  @Allow('parent', 'driver', 'agent')
  async rename(@Caller() caller: Member, @Body() { name }: ProfileDto): Promise<User> {
    return presentUser(await this.submissions.rename(caller.id, name));
  }
}
