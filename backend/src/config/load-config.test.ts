import { expect, it } from 'vitest';
import { Config, DatabaseConfig } from './config.ts';
import { loadConfig } from './load-config.ts';

it('settings come from their variables and defaults, and nothing else comes with them', () => {
  const config = loadConfig(DatabaseConfig, { DATABASE_URL: 'postgres://db/app', HOME: '/root' });

  expect({ ...config }).toEqual({ databaseUrl: 'postgres://db/app', areaDir: '.area' });
});

it('a missing setting is named', () => {
  expect(() => loadConfig(DatabaseConfig, {})).toThrow('DATABASE_URL is not set.');
});

it('a bad setting is named with its rule', () => {
  expect(() => loadConfig(Config, { DRIVER_SHARE_PERCENT: '120' })).toThrow(
    'DRIVER_SHARE_PERCENT must not be greater than 100.',
  );
});
