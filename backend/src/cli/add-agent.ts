import 'reflect-metadata';
import { findTextProblem, formatPhone, TEXT_RULES, toE164 } from '@homebell/domain';
import { OperatorError } from '../common/errors/operator.error.ts';
import { DatabaseConfig } from '../config/config.ts';
import { loadConfig } from '../config/load-config.ts';
import { SystemClock } from '../infra/clock/clock.ts';
import { ensureDatabase } from '../infra/database/ensure-database.ts';
import { openDatabase } from '../infra/database/open-database.ts';
import { readPhone } from '../modules/accounts/read-phone.ts';
import { Users } from '../modules/accounts/users.service.ts';
import { readArea } from '../modules/area/area.ts';
import { runCommand } from './run-command.ts';

/** Either part may hold spaces, quoted or not: the name starts at the first letter. */
const PHONE_THEN_NAME = /^(\P{L}+)(\p{L}.*)$/u;

await runCommand(async () => {
  const typed = process.argv.slice(2).join(' ').trim();
  const [, typedPhone = '', name = ''] = PHONE_THEN_NAME.exec(typed) ?? [];
  if (findTextProblem(name, TEXT_RULES.personName)) {
    throw new OperatorError('Usage: npm run agent:add -- PHONE NAME');
  }

  const { areaDir, databaseUrl } = loadConfig(DatabaseConfig);
  // Only a number without its country code needs the area to have been imported.
  const phone = toE164(typedPhone) ?? readPhone(typedPhone, readArea(areaDir));
  await ensureDatabase(databaseUrl);
  const db = await openDatabase(databaseUrl);
  await new Users(db, new SystemClock()).signUp({ role: 'agent', phone, name });
  await db.destroy();
  console.log(`${name} can now sign in to the console with ${formatPhone(phone)}.`);
});
