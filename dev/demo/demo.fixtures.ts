import { Clock } from '@homebell/backend/infra/clock/clock';
import { add } from 'date-fns';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { createScratchDatabase, dropDatabase } from '../database/databases.ts';
import { createDevApp } from '../server/create-dev-app.ts';
import { loadDevConfig } from '../server/dev-config.ts';
import { DemoModule } from './demo.module.ts';
import { Demo } from './demo.service.ts';
import { FastForward } from './fast-forward.service.ts';

async function openDemo(DATABASE_URL) {
  const config = loadDevConfig({ DATABASE_URL, AREA_DIR: inject('areaDir') });
  const app = await createDevApp(config, [DemoModule]);
  await app.listen(0, '127.0.0.1');
  await app.get(Demo).open(await app.getUrl());
  return app;
}

/** Plays the demo up to its first morning once, and starts each test on a copy of that. */
export function useDemo() {
  const demo = {};
  let morningUrl;

  beforeAll(async () => {
    morningUrl = await createScratchDatabase(inject('templateUrl'), { copy: true });
    const app = await openDemo(morningUrl);
    await app.get(Demo).goToSchoolRun();
    await app.close();
  });

  beforeEach(async () => {
    const databaseUrl = await createScratchDatabase(morningUrl, { copy: true });
    const app = await openDemo(databaseUrl);
    demo.url = await app.getUrl();
    demo.db = app.get(DataSource);
    demo.now = () => app.get(Clock).now();
    demo.stayOffFor = (duration) => app.get(Clock).jumpTo(add(demo.now(), duration));
    demo.runFor = (duration) => app.get(FastForward).to(add(demo.now(), duration));
    return () => app.close().then(() => dropDatabase(databaseUrl));
  });

  afterAll(() => dropDatabase(morningUrl));

  return demo;
}
