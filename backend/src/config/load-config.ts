import { existsSync } from 'node:fs';
import { type ClassConstructor, plainToInstance } from 'class-transformer';
import { validateSync, type ValidationError } from 'class-validator';
import { OperatorError } from '../common/errors/operator.error.ts';

export type Environment = Record<string, string | undefined>;

/** The variables that are set and not blank. `.env` fills in what the environment leaves out. */
export function readEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value?.trim()));
}

const toProperty = (variable: string) =>
  variable.toLowerCase().replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

const toVariable = (property: string) => property.replace(/[A-Z]/g, '_$&').toUpperCase();

function describeProblem(error: ValidationError): string {
  const variable = toVariable(error.property);
  if (error.value === undefined) return `${variable} is not set.`;
  const [rule = ''] = Object.values(error.constraints ?? {});
  return `${rule.replace(error.property, variable)}.`;
}

/** Reads and checks settings, and names every one that is missing or bad. */
export function loadConfig<Settings extends object>(
  shape: ClassConstructor<Settings>,
  environment: Environment = readEnvironment(),
): Settings {
  const entries = Object.entries(environment).map(
    ([variable, value]) => [toProperty(variable), value?.trim()] as const,
  );
  const settings = plainToInstance(shape, Object.fromEntries(entries));
  const errors = validateSync(settings, { whitelist: true });
  if (errors.length > 0) throw new OperatorError(errors.map(describeProblem).join('\n'));
  return settings;
}
