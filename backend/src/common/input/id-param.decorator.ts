import { createParamDecorator } from '@nestjs/common';
import { ApiParam } from '@nestjs/swagger';
import { isUUID } from 'class-validator';
import type { Request } from 'express';
import { notFound } from '../errors/api.error.ts';

/** OpenAPI finds only Nest's own `@Param` by itself. */
const declareInOpenApi: ParameterDecorator = (controller, method = '') => {
  const declare = ApiParam({ name: 'id', schema: { type: 'string', format: 'uuid' } });
  declare(controller, method, Object.getOwnPropertyDescriptor(controller, method) ?? {});
};

/** The path's `:id`. `thing` names it when the id can't be anything's. */
export const IdParam = createParamDecorator(
  (thing: string, context) => {
    const id = String(context.switchToHttp().getRequest<Request>().params.id);
    if (!isUUID(id, 'loose')) throw notFound(thing);
    return id.toLowerCase();
  },
  [declareInOpenApi],
);
