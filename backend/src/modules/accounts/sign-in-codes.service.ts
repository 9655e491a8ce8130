import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import { DataSource, type EntityManager, MoreThan, MoreThanOrEqual } from 'typeorm';
import { sign } from '../../common/access/sign.ts';
import { badInput, unavailable } from '../../common/errors/api.error.ts';
import { logFailure } from '../../common/errors/log-failure.ts';
import { Config } from '../../config/config.ts';
import { Clock } from '../../infra/clock/clock.ts';
import { ROW_LOCK } from '../../infra/database/locks.ts';
import { SmsGateway } from '../../infra/sms/sms.gateway.ts';
import { enforceCodeLimits } from './code-limits.ts';
import { SignInCodeEntity } from './sign-in-code.entity.ts';

const CODE_LIFE_MINUTES = 5;
const TRIES_PER_CODE = 5;

const randomCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

@Injectable()
export class SignInCodes {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly sms: SmsGateway,
  ) {}

  /** The new code replaces any earlier one. */
  async send(phone: string, network: string): Promise<void> {
    const code = randomCode();
    const asker = { phone, networkHash: this.hash(network) };
    const sentAt = this.clock.now();
    await this.db.transaction(async (tx) => {
      await enforceCodeLimits(tx, asker, sentAt);
      await tx.update(SignInCodeEntity, { phone }, { triesLeft: 0 });
      const codeHash = this.hash(phone + code);
      await tx.insert(SignInCodeEntity, { ...asker, codeHash, triesLeft: TRIES_PER_CODE, sentAt });
    });

    const text = `${code} is your Homebell code. Never share it.`;
    await this.sms.send(phone, text).catch((error: unknown) => {
      logFailure(SmsGateway.name, error);
      throw unavailable("We couldn't send your code. Please try again.");
    });
  }

  /** Throws unless the code is right. The try is committed first, so a wrong one counts. */
  async redeem(phone: string, code: string): Promise<void> {
    const isRight = await this.db.transaction((tx) => this.spendTry(tx, phone, code));
    if (!isRight) throw badInput('Wrong code', 'wrongCode');
  }

  private async spendTry(tx: EntityManager, phone: string, code: string): Promise<boolean> {
    const sentAt = MoreThanOrEqual(subMinutes(this.clock.now(), CODE_LIFE_MINUTES));
    const where = { phone, sentAt, triesLeft: MoreThan(0) };
    const live = await tx.findOne(SignInCodeEntity, { where, lock: ROW_LOCK });
    if (!live) throw badInput('That code no longer works. Ask for a new one.', 'codeExpired');

    const isRight = live.codeHash === this.hash(phone + code);
    await tx.update(SignInCodeEntity, live.id, { triesLeft: isRight ? 0 : live.triesLeft - 1 });
    return isRight;
  }

  /** Keyed, because a plain hash of six digits is undone by trying them all. */
  private hash(text: string): string {
    return sign(text, this.config.secretKey);
  }
}
