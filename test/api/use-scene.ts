import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PrepaidProvider } from '@homebell/backend/modules/balances/prepaid.provider';
import { PrepaidCheckoutModule } from '@homebell/backend/modules/checkout/prepaid/prepaid-checkout.module';
import { PingIntake } from '@homebell/backend/modules/tracking/ping-intake.service';
import { afterEach, beforeAll, inject } from 'vitest';
import { startUndoLog } from '../../dev/database/undo-log.ts';
import { samplesIn } from '../../dev/samples/samples.ts';
import { setScene } from '../../dev/samples/scene/scene.ts';
import { Stage } from '../../dev/samples/scene/stage.ts';
import { encode, send } from '../../dev/samples/send.ts';
import { LANDMARKS } from '../../dev/town/landmarks.ts';
import { blankImage } from '../harness/photos.ts';
import { useLastingServer } from '../harness/use-test-server.ts';

async function writePages(webDir) {
  await mkdir(join(webDir, 'assets'), { recursive: true });
  await writeFile(join(webDir, 'assets/page.js'), '');
  for (const page of ['console.html', 'share.html']) {
    await writeFile(join(webDir, page), '<script src="/assets/page.js"></script>');
  }
}

/** Gives a function that puts the server's records back as they are now. */
export async function keepAsItIs(server) {
  const undo = await startUndoLog(server.db);
  return () => server.app.get(PingIntake).drain().then(undo);
}

/** A server with every route that production has. Each test finds the scene as it was set. */
export function useScene({ withNeighbours = false } = {}) {
  const WEB_DIR = join(inject('areaDir'), '..', randomUUID());
  const server = useLastingServer({
    settings: { WEB_DIR },
    gateways: { payments: { useClass: PrepaidProvider } },
    modules: [PrepaidCheckoutModule],
  });
  const world = {
    server,
    async call(route, sample) {
      const { status, body } = await send(server.url, await encode(route, sample));
      return { status, text: body.toString() };
    },
  };

  beforeAll(async () => {
    await writePages(WEB_DIR);
    const stage = new Stage(server.url);
    const photo = await blankImage().toBuffer();
    if (withNeighbours) {
      world.neighbours = await setScene(stage, { ...LANDMARKS, home: LANDMARKS.otherHome }, photo);
    }
    world.scene = await setScene(stage, LANDMARKS, photo);
    world.samples = samplesIn(world.scene);
    world.reset = await keepAsItIs(server);
  });

  afterEach(() => world.reset());

  return world;
}
