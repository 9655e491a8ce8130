import { runCommand } from '@homebell/backend/cli/run-command';
import { Sweeper } from '@homebell/backend/infra/sweeps/sweeper';
import { createDevApp } from './create-dev-app.ts';
import { loadDevConfig } from './dev-config.ts';

await runCommand(async () => {
  const config = loadDevConfig();
  const app = await createDevApp(config);
  await app.enableShutdownHooks().listen(config.port);
  app.get(Sweeper).start();
  console.log(`Homebell's dev server is at ${config.publicUrl}`);
});
