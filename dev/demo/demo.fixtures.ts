import { Clock } from '@homebell/backend/infra/clock/clock';
import { Sweeper } from '@homebell/backend/infra/sweeps/sweeper';
import { add } from 'date-fns';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, beforeEach, inject, vi } from 'vitest';
import { copyDatabase, dropDatabase } from '../database/databases.ts';
import { createDevApp } from '../server/create-dev-app.ts';
import { loadDevConfig } from '../server/dev-config.ts';
import { DemoModule } from './demo.module.ts';
import { Demo } from './demo.service.ts';
import { FastForward } from './fast-forward.service.ts';

const MONDAY_NOON = '2027-03-08T12:00:00Z';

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
    // The demo's clock then moves only by its jumps, however long the tests take.
    vi.setSystemTime(MONDAY_NOON);
    morningUrl = await copyDatabase(inject('templateUrl'));
    const app = await openDemo(morningUrl);
    await app.get(Demo).goToSchoolRun();
    await app.close();
  });

  beforeEach(async () => {
    const databaseUrl = await copyDatabase(morningUrl);
    const app = await openDemo(databaseUrl);
    demo.url = await app.getUrl();
    demo.db = app.get(DataSource);
    demo.now = () => app.get(Clock).now();
    demo.stayOffFor = (duration) => app.get(Clock).jumpTo(add(demo.now(), duration));
    demo.runFor = (duration) => app.get(FastForward).to(add(demo.now(), duration));
    demo.runDueWork = () => app.get(Sweeper).catchUp();
    return () => app.close().then(() => dropDatabase(databaseUrl));
  });

  afterAll(async () => {
    vi.useRealTimers();
    await dropDatabase(morningUrl);
  });

  return demo;
}
