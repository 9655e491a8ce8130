import { subMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import { type EntityManager, MoreThan } from 'typeorm';
import { tooOften } from '../../common/errors/api.error.ts';
import { takeTurn } from '../../infra/database/locks.ts';
import { SignInCodeEntity } from './sign-in-code.entity.ts';

type Asker = Pick<SignInCodeEntity, 'phone' | 'networkHash'>;

const LIMITS = [
  {
    per: 'phone',
    codes: 20,
    minutes: minutesInDay,
    message: 'This number has been sent too many codes today. Try again tomorrow.',
  },
  {
    per: 'phone',
    codes: 5,
    minutes: 15,
    message: 'This number has been sent too many codes. Try again in 15 minutes.',
  },
  // High enough for a whole school to sign up at one parents' evening.
  {
    per: 'networkHash',
    codes: 600,
    minutes: 60,
    message: 'Too many codes were asked for from this network. Try mobile data, or wait an hour.',
  },
] as const;

/** Holds the asker's turn until `tx` ends, so requests on any server are counted one by one. */
export async function enforceCodeLimits(tx: EntityManager, asker: Asker, now: Date): Promise<void> {
  for (const { per, codes, minutes, message } of LIMITS) {
    await takeTurn(tx, `codes ${asker[per]}`);
    const sentAt = MoreThan(subMinutes(now, minutes));
    const sent = await tx.countBy(SignInCodeEntity, { [per]: asker[per], sentAt });
    if (sent >= codes) throw tooOften(message);
  }
}
