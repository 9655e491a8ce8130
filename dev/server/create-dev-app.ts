import type { Config } from '@homebell/backend/config/config';
import { createApp } from '@homebell/backend/create-app';
import { ensureDatabase } from '@homebell/backend/infra/database/ensure-database';
import { publishOpenApi } from '@homebell/backend/publish-open-api';
import { SERVER_TIME_HEADER } from '@homebell/domain';
import type { Type } from '@nestjs/common';
import { secondsInHour } from 'date-fns/constants';
import { crossOriginResourcePolicy } from 'helmet';
import { ensureArea } from '../town/sample-town.ts';
import { DevModule } from './dev.module.ts';
import { JumpingClock } from './stand-ins/jumping-clock.ts';
import { LastingPayments } from './stand-ins/lasting-payments.ts';
import { PushRecorder } from './stand-ins/push-recorder.ts';
import { SmsInbox } from './stand-ins/sms-inbox.ts';

const STAND_INS = {
  clock: { useClass: JumpingClock },
  sms: { useClass: SmsInbox },
  push: { useClass: PushRecorder },
  payments: { useClass: LastingPayments },
};

/** The server with stand-ins and the `/dev` routes. It makes its database and area if need be. */
export async function createDevApp(config: Config, modules: Type[] = []) {
  await ensureDatabase(config.databaseUrl);
  await ensureArea(config.areaDir);
  const app = await createApp(config, STAND_INS, {
    modules: [DevModule, ...modules],
    logger: ['warn', 'error'],
  });
  // The phone's browser preview is served from another port.
  app.enableCors({ exposedHeaders: SERVER_TIME_HEADER, maxAge: secondsInHour });
  app.use(crossOriginResourcePolicy({ policy: 'cross-origin' }));
  publishOpenApi(app);
  return app;
}
