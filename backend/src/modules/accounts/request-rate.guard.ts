import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { SignedInRequest } from '../../common/access/caller.decorator.ts';
import { CountedApart } from '../../common/access/counted-apart.decorator.ts';
import { networkOf } from '../../common/access/network-of.ts';
import { tooOften } from '../../common/errors/api.error.ts';
import { Config } from '../../config/config.ts';

/** Many people who aren't signed in may share one address. */
const PEOPLE_PER_NETWORK = 10;

/** Counts requests on this server, by account or else by network. It runs after `AccessGuard`. */
@Injectable()
export class RequestRateGuard implements CanActivate {
  private readonly accounts: RateLimiterMemory;
  private readonly networks: RateLimiterMemory;

  constructor(
    { requestsPerMinute }: Config,
    private readonly reflector: Reflector,
  ) {
    const perMinute = (points: number) => new RateLimiterMemory({ points, duration: 60 });
    this.accounts = perMinute(requestsPerMinute);
    this.networks = perMinute(requestsPerMinute * PEOPLE_PER_NETWORK);
  }

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { session, ip } = context.switchToHttp().getRequest<Partial<SignedInRequest>>();
    const count = this.reflector.get(CountedApart, context.getHandler()) ?? 'all';
    const turn = session
      ? this.accounts.consume(`${count} ${session.phone}`)
      : this.networks.consume(networkOf(ip));
    await turn.catch(() => {
      throw tooOften('That was too many requests. Try again in a minute.');
    });
    return true;
  }
}
