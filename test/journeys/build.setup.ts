import { exec } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { test } from '@playwright/test';
import { AREA_DIR, startServerHost } from './harness/server.ts';

const run = (command) =>
  new Promise((resolve, reject) => {
    exec(command, (error, output) =>
      error ? reject(new Error(error.message + output)) : resolve(),
    );
  });

test('build the server and import the sample town', async () => {
  await run('npx tsc -b dev');
  await rm(AREA_DIR, { recursive: true, force: true });
  const host = await startServerHost();
  await host.exit();
});

test('build the web pages', () => run('npm run build -w @homebell/web'));

// On two cores, Metro would use only one.
test("export the phone's preview", () =>
  run('npm run export -w @homebell/dev-phone -- --max-workers=2'));
