import { accountSamples } from './account.samples.ts';
import { driverSamples } from './driver.samples.ts';
import { familySamples } from './family.samples.ts';
import { openSamples } from './open.samples.ts';
import { packageSamples } from './package.samples.ts';
import { rideSamples } from './ride.samples.ts';
import type { Samples } from './sample.ts';
import type { Scene } from './scene/scene.ts';
import { supportSamples } from './support.samples.ts';

/** One valid request for every route. Each is valid in the scene as it was set. */
export const samplesIn = (scene: Scene): Samples => ({
  ...openSamples(scene),
  ...accountSamples(scene),
  ...familySamples(scene),
  ...packageSamples(scene),
  ...rideSamples(scene),
  ...driverSamples(scene),
  ...supportSamples(scene),
});
