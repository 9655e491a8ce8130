import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { Config } from '../../config/config.ts';
import { SmsGateway } from '../../infra/sms/sms.gateway.ts';
import { sweepRows } from '../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../infra/sweeps/sweep.decorator.ts';
import { UserEntity } from '../accounts/user.entity.ts';
import { SosTextEntity } from './sos-text.entity.ts';
import { SosEntity } from './sos.entity.ts';

/** Tries each escalation SMS until the gateway takes it, or an agent takes the SOS. */
@Injectable()
@RunsEvery({ seconds: 2 })
export class SosTextsSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly config: Config,
    private readonly sms: SmsGateway,
  ) {}

  run(): Promise<number> {
    return sweepRows(this.db, SosTextEntity, {}, (tx, text) => this.send(tx, text));
  }

  private async send(tx: EntityManager, { id, sosId, agentId }: SosTextEntity): Promise<void> {
    const { phone } = await tx.findOneByOrFail(UserEntity, { id: agentId });
    if (phone && (await tx.existsBy(SosEntity, { id: sosId, status: 'open' }))) {
      const link = new URL(`/console/sos/${sosId}`, this.config.publicUrl);
      await this.sms.send(phone, `Homebell: an SOS is unanswered. Take it now: ${link.href}`);
    }
    await tx.delete(SosTextEntity, id);
  }
}
