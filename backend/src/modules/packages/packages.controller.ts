import type { Package, PackageQuote, Page } from '@homebell/domain';
import { Body, Controller, Delete, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { IdParam } from '../../common/input/id-param.decorator.ts';
import { PackageReader } from './package-reader.service.ts';
import { PackageDto, PackageFilterDto } from './package.dto.ts';
import { PackageOrders } from './purchase/package-orders.service.ts';
import { PackageQuotes } from './purchase/package-quotes.service.ts';

@Controller('packages')
@Allow('parent')
export class PackagesController {
  constructor(
    private readonly reader: PackageReader,
    private readonly quotes: PackageQuotes,
    private readonly orders: PackageOrders,
  ) {}

  @Get()
  list(@Caller() parent: Member, @Query() filter: PackageFilterDto): Promise<Page<Package>> {
    return this.reader.list(parent.id, filter);
  }

  @Get(':id')
  read(@Caller() parent: Member, @IdParam('package') id: string): Promise<Package> {
    return this.reader.read(parent.id, id);
  }

  @Post('quote')
  @HttpCode(HttpStatus.OK)
  quote(@Caller() parent: Member, @Body() input: PackageDto): Promise<PackageQuote> {
    return this.quotes.quote(parent.id, input);
  }

  @Post()
  async order(@Caller() parent: Member, @Body() input: PackageDto): Promise<Package> {
    return this.reader.read(parent.id, await this.orders.order(parent.id, input));
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  discard(@Caller() parent: Member, @IdParam('package') id: string): Promise<void> {
    return this.orders.discardAsParent(parent.id, id);
  }
}
