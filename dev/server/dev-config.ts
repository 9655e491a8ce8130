import 'reflect-metadata';
import { Config } from '@homebell/backend/config/config';
import {
  type Environment,
  loadConfig,
  readEnvironment,
} from '@homebell/backend/config/load-config';

/** The fares and phone numbers that an operator would choose. */
export const SAMPLE_SERVICE = {
  CURRENCY: 'GBP',
  FARE_BASE_MINOR: '300',
  FARE_PER_KM_MINOR: '150',
  FARE_PER_STOP_MINOR: '100',
  DRIVER_SHARE_PERCENT: '80',
  // Both are from a range kept for fiction, so a trial SOS never dials a real service.
  SUPPORT_PHONE: '+441632960100',
  EMERGENCY_PHONE: '+441632960999',
};

const DEV_SETTINGS = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/homebell',
  PORT: '3000',
  SECRET_KEY: 'a key for development, known to everyone',
  // Scripts and benchmarks go faster than any person.
  REQUESTS_PER_MINUTE: '1000000',
  ...SAMPLE_SERVICE,
};

/** The server's settings, with a default for each that production must be given. */
export function loadDevConfig(environment: Environment = readEnvironment()): Config {
  const settings = { ...DEV_SETTINGS, ...environment };
  return loadConfig(Config, { PUBLIC_URL: `http://localhost:${settings.PORT}`, ...settings });
}
