import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{backend,packages,dev,test,apps/web}/**/*.test.ts'],
    exclude: ['**/node_modules', '**/dist'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
