import 'reflect-metadata';
import { ConsoleLogger } from '@nestjs/common';
import { runCommand } from './cli/run-command.ts';
import { logRefusals } from './common/errors/log-refusals.ts';
import { loadConfig } from './config/load-config.ts';
import { ProductionConfig } from './config/production.config.ts';
import { createApp } from './create-app.ts';
import { SystemClock } from './infra/clock/clock.ts';
import type { Gateways } from './infra/gateways.ts';
import { readCertificate } from './infra/https/read-certificate.ts';
import { requireHttps } from './infra/https/require-https.ts';
import { GorushGateway } from './infra/push/gorush.gateway.ts';
import { KannelGateway } from './infra/sms/kannel.gateway.ts';
import { Sweeper } from './infra/sweeps/sweeper.ts';
import { PrepaidProvider } from './modules/balances/prepaid.provider.ts';
import { PrepaidCheckoutModule } from './modules/checkout/prepaid/prepaid-checkout.module.ts';
import { publishOpenApi } from './publish-open-api.ts';

const GATEWAYS: Gateways = {
  clock: { useClass: SystemClock },
  sms: { useClass: KannelGateway },
  push: { useClass: GorushGateway },
  payments: { useClass: PrepaidProvider },
};

await runCommand(async () => {
  const config = loadConfig(ProductionConfig);
  const app = await createApp(config, GATEWAYS, {
    modules: [PrepaidCheckoutModule],
    httpsOptions: readCertificate(config),
    logger: new ConsoleLogger({ json: true, logLevels: ['warn'] }),
    return503OnClosing: true,
  });
  app.use(logRefusals);
  requireHttps(app, config.trustedProxies);
  publishOpenApi(app);

  await app
    .enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true })
    .listen(config.port);
  app.get(Sweeper).start();
  new ConsoleLogger({ json: true }).log(`Listening at ${await app.getUrl()}`);
});
