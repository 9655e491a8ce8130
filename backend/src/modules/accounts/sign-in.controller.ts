import type { SignIn } from '@homebell/domain';
import { Body, Controller, HttpCode, HttpStatus, Ip, Post } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { CallerSession, type Session } from '../../common/access/caller.decorator.ts';
import { networkOf } from '../../common/access/network-of.ts';
import { Area } from '../area/area.ts';
import { CodeAnswerDto, CodeRequestDto } from './account.dto.ts';
import { readPhone } from './read-phone.ts';
import { Sessions } from './sessions.service.ts';
import { SignInCodes } from './sign-in-codes.service.ts';

@Controller('auth')
export class SignInController {
  constructor(
    private readonly area: Area,
    private readonly codes: SignInCodes,
    private readonly sessions: Sessions,
  ) {}

  @Post('otp')
  @Allow('anyone')
  @HttpCode(HttpStatus.NO_CONTENT)
  async sendCode(@Body() input: CodeRequestDto, @Ip() address: string): Promise<void> {
    await this.codes.send(readPhone(input.phone, this.area), networkOf(address));
  }

  @Post('verify')
  @Allow('anyone')
  @HttpCode(HttpStatus.OK)
  async answerCode(@Body() input: CodeAnswerDto): Promise<SignIn> {
    const phone = readPhone(input.phone, this.area);
    await this.codes.redeem(phone, input.code);
    return this.sessions.open(phone);
  }

  @Post('sign-out')
  @Allow('newcomer', 'parent', 'driver', 'agent')
  @HttpCode(HttpStatus.NO_CONTENT)
  signOut(@CallerSession() session: Session): Promise<void> {
    return this.sessions.signOut(session.id);
  }
}
