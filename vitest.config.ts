import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{backend,packages,dev,test,apps/web}/**/*.test.ts'],
    exclude: ['**/node_modules', '**/dist'],
    globalSetup: 'test/harness/global-setup.ts',
    // Each file has its own server and database, so files can share loaded modules.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
