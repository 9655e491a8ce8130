import { parseArgs } from 'node:util';
import { isSupportedCountry } from 'libphonenumber-js';
import { OperatorError } from '../../../common/errors/operator.error.ts';
import type { AreaSource } from './import-area.ts';

const USAGE = 'Usage: npm run area:import -- FILE.osm.pbf --country GB --time-zone Europe/London';

const badArguments = (problem: string) => new OperatorError(`${problem}\n${USAGE}`);

function parse(args: string[]) {
  const options = { country: { type: 'string' }, 'time-zone': { type: 'string' } } as const;
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    throw badArguments((error as Error).message.replace(/\. .*/s, '.'));
  }
}

function readCountry(typed: string | undefined): AreaSource['country'] {
  if (!typed) throw badArguments('--country is missing.');
  const country = typed.trim().toUpperCase();
  if (isSupportedCountry(country)) return country;
  throw badArguments(`--country must be a two-letter ISO code such as GB, and "${typed}" isn't.`);
}

function readTimeZone(typed: string | undefined): string {
  if (!typed) throw badArguments('--time-zone is missing.');
  const unknown = badArguments(
    `--time-zone must be a zone such as Europe/London, and "${typed}" isn't.`,
  );
  // Intl would take the abbreviation BST for Bangladesh.
  if (!/\/|^UTC$/i.test(typed)) throw unknown;
  try {
    return new Intl.DateTimeFormat('en', { timeZone: typed.trim() }).resolvedOptions().timeZone;
  } catch {
    throw unknown;
  }
}

export function readArguments(args: string[]): AreaSource {
  const { values, positionals } = parse(args);
  const [pbfFile, ...others] = positionals;
  if (!pbfFile || others.length > 0) throw badArguments('Name one OpenStreetMap extract.');
  return {
    pbfFile,
    country: readCountry(values.country),
    timeZone: readTimeZone(values['time-zone']),
  };
}
