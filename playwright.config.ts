import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/journeys/harness/chromium.ts';

export default defineConfig({
  testDir: 'test/journeys',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 30_000,
    locale: 'en-GB',
    // Far from the sample town, so that a time shown in the phone's own zone fails a journey.
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions,
  },
  projects: [
    { name: 'build', testMatch: 'build.setup.ts', timeout: 600_000 },
    { name: 'journeys', testMatch: '*.spec.ts', dependencies: ['build'] },
  ],
});
