import type { Balance } from '@homebell/domain';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { IdParam } from '../../common/input/id-param.decorator.ts';
import { Balances } from './balances.service.ts';
import { TransferDto } from './transfer.dto.ts';

@Controller('support/balances')
@Allow('agent')
export class BalancesController {
  constructor(private readonly balances: Balances) {}

  @Get(':id')
  read(@IdParam('parent') parentId: string): Promise<Balance> {
    return this.balances.read(parentId);
  }

  @Post(':id/transfers')
  async record(
    @Caller() agent: Member,
    @IdParam('parent') parentId: string,
    @Body() transfer: TransferDto,
  ): Promise<Balance> {
    await this.balances.record(agent.id, parentId, transfer);
    return this.balances.read(parentId);
  }
}
