import 'reflect-metadata';
import { SERVER_TIME_HEADER } from '@homebell/domain';
import type { NestApplicationOptions, Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { AppModule } from './app.module.ts';
import { ErrorFilter } from './common/errors/error.filter.ts';
import { blankQueryPipe } from './common/input/blank-query.pipe.ts';
import { inputPipe } from './common/input/input.pipe.ts';
import { modestBodyPipe } from './common/input/modest-body.pipe.ts';
import type { Config } from './config/config.ts';
import { Clock } from './infra/clock/clock.ts';
import type { Gateways } from './infra/gateways.ts';

/** Node's own 5 s is the gap between two pings, and shorter than a proxy's usual 60 s. */
const KEEP_ALIVE_MS = 65_000;

interface AppOptions extends NestApplicationOptions {
  /** Modules that this entry point mounts beside the product's. */
  modules?: Type[];
}

/** Phones set their clocks by the first header. The second keeps families' data out of caches. */
function stampReplies(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, clock.now().toISOString());
    response.setHeader('cache-control', 'no-store');
    next();
  };
}

/** Builds the server around the given gateways. The caller makes it listen and starts its sweeps. */
export async function createApp(
  config: Config,
  gateways: Gateways,
  { modules = [], ...options }: AppOptions = {},
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(config, gateways, modules),
    { abortOnError: false, ...options },
  );
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_MS;
  app.disable('etag');
  app.use(helmet(), stampReplies(app.get(Clock)));
  app.useGlobalPipes(modestBodyPipe, blankQueryPipe, inputPipe);
  app.useGlobalFilters(new ErrorFilter());
  return app;
}
