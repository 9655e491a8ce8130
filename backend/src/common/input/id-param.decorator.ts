import { createParamDecorator } from '@nestjs/common';
import { isUUID } from 'class-validator';
import type { Request } from 'express';
import { notFound } from '../errors/api.error.ts';

/** The path's `:id`. `thing` names it when the id can't be anything's. */
export const IdParam = createParamDecorator((thing: string, context) => {
  const id = String(context.switchToHttp().getRequest<Request>().params.id);
  if (!isUUID(id, 'loose')) throw notFound(thing);
  return id.toLowerCase();
});
