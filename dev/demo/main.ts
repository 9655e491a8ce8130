import { runCommand } from '@homebell/backend/cli/run-command';
import { Sweeper } from '@homebell/backend/infra/sweeps/sweeper';
import { createDevApp } from '../server/create-dev-app.ts';
import { loadDevConfig } from '../server/dev-config.ts';
import { DemoModule } from './demo.module.ts';
import { Demo } from './demo.service.ts';

await runCommand(async () => {
  const config = loadDevConfig();
  const app = await createDevApp(config, [DemoModule]);
  await app.enableShutdownHooks().listen(config.port);
  await app.get(Demo).open(`http://localhost:${config.port}`);
  app.get(Sweeper).start();
});
