import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Each new window would load its address bar's pop-ups and a spare page, which nobody sees. */
const UNSEEN_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
];

/** Chromium reads one list only, so ours repeats those that Playwright turns off. */
const UNSTEADY_FEATURES = `
  AimEnabled AvoidCorsURLLoaderRestartOnRedirect AvoidUnnecessaryBeforeUnloadCheckSync
  DestroyProfileOnBrowserClose HttpsFirstBalancedModeAutoEnable HttpsUpgrades LensOverlay MediaRouter
  NetworkTimeServiceQuerying OptimizationHints PaintHolding PreconnectToSearch
  ThirdPartyStoragePartitioning
`.match(/\w+/g);

/** CHROMIUM_PATH, else the first on PATH. With neither, Playwright looks for its own download. */
function findChromium() {
  const onPath = process.env.PATH.split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find((file) => existsSync(file));
  return process.env.CHROMIUM_PATH ?? onPath;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    // The map needs WebGL, which a machine with no graphics card draws in software.
    '--enable-unsafe-swiftshader',
    '--disable-gpu-compositing',
    // With no tabs or toolbar to draw, a window opens sooner.
    '--kiosk',
    `--disable-features=${[...UNSEEN_FEATURES, ...UNSTEADY_FEATURES].join()}`,
  ],
};
