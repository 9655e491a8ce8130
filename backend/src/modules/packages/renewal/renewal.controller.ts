import type { Package } from '@homebell/domain';
import { Body, Controller, Post, Put } from '@nestjs/common';
import { Allow } from '../../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../../common/access/caller.decorator.ts';
import { IdParam } from '../../../common/input/id-param.decorator.ts';
import { PackageReader } from '../package-reader.service.ts';
import { RenewalChoices } from './renewal-choices.service.ts';
import { RenewalChoiceDto } from './renewal.dto.ts';

@Controller('packages/:id')
@Allow('parent')
export class RenewalController {
  constructor(
    private readonly reader: PackageReader,
    private readonly choices: RenewalChoices,
  ) {}

  @Put('renewal')
  async set(
    @Caller() parent: Member,
    @IdParam('package') id: string,
    @Body() { renews }: RenewalChoiceDto,
  ): Promise<Package> {
    await this.choices.set(parent.id, id, renews);
    return this.reader.read(parent.id, id);
  }

  @Post('renew')
  async renewNow(@Caller() parent: Member, @IdParam('package') id: string): Promise<Package> {
    return this.reader.read(parent.id, await this.choices.renewNow(parent.id, id));
  }
}
