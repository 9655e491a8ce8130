import type { Role } from '@homebell/domain';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';

/** A signed-in user. */
export interface Member {
  id: string;
  role: Role;
}

export interface Session {
  id: string;
  phone: string;
  member: Member | null;
}

export interface SignedInRequest extends Request {
  session: Session;
}

const sessionOf = (context: ExecutionContext) =>
  context.switchToHttp().getRequest<SignedInRequest>().session;

export const Caller = createParamDecorator((_, context) => sessionOf(context).member);

export const CallerSession = createParamDecorator((_, context) => sessionOf(context));
