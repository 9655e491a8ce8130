import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { type Audience, AUDIENCE_KEY } from '../../common/access/allow.decorator.ts';
import type { SignedInRequest } from '../../common/access/caller.decorator.ts';
import { notSignedIn, wrongRole } from '../../common/errors/api.error.ts';
import { Sessions } from './sessions.service.ts';

/** Lets in only those whom the route's `@Allow` names. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: Sessions,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const route = [context.getHandler(), context.getClass()];
    const audience = this.reflector.getAllAndOverride<Audience[] | undefined>(AUDIENCE_KEY, route);
    if (audience?.includes('anyone')) return true;

    const request = context.switchToHttp().getRequest<SignedInRequest>();
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token && (await this.sessions.find(token));
    if (!session) throw notSignedIn();
    if (!audience?.includes(session.member?.role ?? 'newcomer')) throw wrongRole();

    request.session = session;
    return true;
  }
}
