import { inject, onTestFinished } from 'vitest';
import { createScratchDatabase, dropDatabase } from '../../dev/database/databases.ts';
import { SAMPLE_SERVICE } from '../../dev/server/dev-config.ts';
import { startLoopbackGateway } from '../harness/loopback-gateway.ts';
import { sampleTownIn } from '../harness/sample-town-in.ts';

/** Production runs on the real clock, and pickups only by day. */
function zoneAtMidday() {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

/** A database, an area and gateways for one test, and the settings that name them. */
export async function prepareDeployment() {
  const databaseUrl = await createScratchDatabase(inject('templateUrl'));
  const gateway = await startLoopbackGateway();
  onTestFinished(gateway.stop);
  onTestFinished(() => dropDatabase(databaseUrl));

  const settings = {
    ...SAMPLE_SERVICE,
    DATABASE_URL: databaseUrl,
    AREA_DIR: await sampleTownIn(zoneAtMidday()),
    PORT: '0',
    PUBLIC_URL: 'https://homebell.example',
    TRUSTED_PROXIES: '127.0.0.1',
    SECRET_KEY: 'a key that only this test run ever uses',
    KANNEL_URL: gateway.url,
    KANNEL_USERNAME: 'homebell',
    KANNEL_PASSWORD: 'secret',
    GORUSH_URL: gateway.url,
    IOS_BUNDLE_ID: 'example.homebell',
  };
  return { gateway, settings };
}
