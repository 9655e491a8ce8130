import type { OwnBalance } from '@homebell/domain';
import { Controller, Get } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { readBalance } from './ledger.ts';

@Controller('balance')
@Allow('parent')
export class OwnBalanceController {
  constructor(private readonly db: DataSource) {}

  @Get()
  async read(@Caller() parent: Member): Promise<OwnBalance> {
    return { balanceMinor: await readBalance(this.db.manager, parent.id) };
  }
}
