import { Logger } from '@nestjs/common';
import type { RequestHandler } from 'express';

/** Logs the route's pattern and not the address asked for, which may hold a token or a search. */
export const logRefusals: RequestHandler = (request, response, next) => {
  response.once('finish', () => {
    if (response.statusCode < 400) return;
    const route = (request.route as { path: string } | undefined)?.path;
    Logger.warn({ method: request.method, route, status: response.statusCode }, 'Request');
  });
  next();
};
