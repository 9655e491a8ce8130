import { Clock } from '@homebell/backend/infra/clock/clock';
import { addLocalDays, weekdayOf } from '@homebell/domain';
import { add } from 'date-fns';
import { DataSource } from 'typeorm';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { copyDatabase, dropDatabase } from '../database/databases.ts';
import { createDevApp } from '../server/create-dev-app.ts';
import { loadDevConfig } from '../server/dev-config.ts';
import { DemoModule } from './demo.module.ts';
import { Demo } from './demo.service.ts';
import { FastForward } from './fast-forward.service.ts';

/** The demo's clock only goes forwards. Starting here, it meets no weekend and no summer time. */
function mondayNoonNextWinter() {
  const date = `${new Date().getFullYear() + 1}-02-01`;
  return new Date(`${addLocalDays(date, 8 - weekdayOf(date))}T12:00:00Z`);
}

const FIRST_OPENING = mondayNoonNextWinter();

async function openDemo(DATABASE_URL) {
  const config = loadDevConfig({ DATABASE_URL, AREA_DIR: inject('areaDir') });
  const app = await createDevApp(config, [DemoModule]);
  await app.listen(0, '127.0.0.1');
  await app.get(Clock).jumpTo(FIRST_OPENING);
  await app.get(Demo).open(await app.getUrl());
  return app;
}

/** Plays the demo up to its first morning once, and starts each test on a copy of that. */
export function useDemo() {
  const demo = {};
  let morningUrl;

  beforeAll(async () => {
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
    return () => app.close().then(() => dropDatabase(databaseUrl));
  });

  afterAll(() => dropDatabase(morningUrl));

  return demo;
}
