import { setTimeout } from 'node:timers/promises';
import { logFailure } from '@homebell/backend/common/errors/log-failure';
import { SignInController } from '@homebell/backend/modules/accounts/sign-in.controller';
import type { SignIn } from '@homebell/domain';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import { concatMap } from 'rxjs';
import { PARENT } from './cast.ts';
import { Demo } from './demo.service.ts';

/** Well inside the time that the app waits for a reply. */
const MAX_WAIT_MS = 5000;

/** Whenever the demo parent signs in, a child of theirs is on the way to school or about to be. */
@Injectable()
export class SignInWatcher implements NestInterceptor {
  constructor(private readonly demo: Demo) {}

  intercept(context: ExecutionContext, next: CallHandler<SignIn | undefined>) {
    if (context.getClass() !== SignInController) return next.handle();
    return next.handle().pipe(
      concatMap(async (reply) => {
        if (reply?.user?.phone !== PARENT.phone) return reply;
        const schoolRun = this.demo.goToSchoolRun().catch((error) => logFailure('Demo', error));
        await Promise.race([schoolRun, setTimeout(MAX_WAIT_MS)]);
        return reply;
      }),
    );
  }
}
