import 'reflect-metadata';
import { resolve } from 'node:path';
import { runCommand } from '@homebell/backend/cli/run-command';
import { WholeNumber } from '@homebell/backend/config/config';
import { loadConfig } from '@homebell/backend/config/load-config';
import { ensureDatabase } from '@homebell/backend/infra/database/ensure-database';
import { readArea } from '@homebell/backend/modules/area/area';
import { SERVER_TIME_HEADER, toWallTime } from '@homebell/domain';
import { concurrently } from 'concurrently';
import { loadDevConfig } from '../server/dev-config.ts';
import { ensureArea } from '../town/sample-town.ts';
import { fetchWhenUp, requireFreePort } from './ports.ts';
import { welcome } from './welcome.ts';

class PreviewConfig {
  @WholeNumber(1, 65_535)
  previewPort: number = 8081;
}

/** They share the terminal, so that Expo's keys work. When one ends, all do. */
async function runWatchers(areaDir: string, previewPort: number): Promise<never> {
  const commands = [
    'tsc -b dev --watch --preserveWatchOutput',
    'node -C built --watch --watch-preserve-output dist/dev/demo/main.js',
    'npm run -s build -w @homebell/web -- --watch --logLevel error',
    `npm run -s start -w @homebell/dev-phone -- --port ${previewPort}`,
  ];
  const env = { AREA_DIR: resolve(areaDir), EXPO_OFFLINE: '1' };
  const { result } = concurrently(
    commands.map((command) => ({ command, env })),
    {
      raw: true,
      killOthersOn: ['success', 'failure'],
      successCondition: 'first',
    },
  );
  process.exit(
    await result.then(
      () => 0,
      () => 1,
    ),
  );
}

await runCommand(async () => {
  const { port, databaseUrl, areaDir } = loadDevConfig();
  const { previewPort } = loadConfig(PreviewConfig);
  await requireFreePort(port, 'PORT');
  await requireFreePort(previewPort, 'PREVIEW_PORT');
  await ensureDatabase(databaseUrl);
  await ensureArea(areaDir);
  console.log('Starting the server, the web pages and the app');
  void runWatchers(areaDir, previewPort);

  const serverUrl = `http://localhost:${port}`;
  const previewUrl = `http://localhost:${previewPort}`;
  // Asked for from here, so that the clock doesn't jump each time an edit restarts the server.
  await fetchWhenUp(`${serverUrl}/dev/school-run`, 'POST');
  await fetchWhenUp(`${previewUrl}/status`);
  const { headers } = await fetchWhenUp(`${serverUrl}/health`);
  const now = toWallTime(headers.get(SERVER_TIME_HEADER) ?? '', readArea(areaDir).timeZone);
  console.log(welcome(serverUrl, previewUrl, now));
});
