import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{backend,packages,dev,test,apps/web}/**/*.test.ts'],
    exclude: ['**/node_modules', '**/dist'],
    globalSetup: 'test/harness/global-setup.ts',
    // Each file has its own server and database, so files can share loaded modules.
    isolate: false,
    // A worker waits for PostgreSQL half of the time, and more of them could use up its connections.
    maxWorkers: 2,
    testTimeout: 90_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
