import type { Driver } from '@homebell/domain';
import { Body, Controller, Get, HttpCode, HttpStatus, Put } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Caller, type Member } from '../../common/access/caller.decorator.ts';
import { badInput } from '../../common/errors/api.error.ts';
import { LatLngDto } from '../../common/input/shared.dto.ts';
import { FileLinks } from '../files/file-links.service.ts';
import { presentDriver } from './driver.view.ts';
import { Drivers } from './drivers.service.ts';
import { OnlineDto } from './online.dto.ts';

function positionIn({ lat, lng }: OnlineDto) {
  if (lat === undefined || lng === undefined) throw badInput('Going online needs your position.');
  return { lat, lng };
}

@Controller('driver')
@Allow('driver')
export class DriverController {
  constructor(
    private readonly drivers: Drivers,
    private readonly links: FileLinks,
  ) {}

  @Get()
  async read(@Caller() driver: Member): Promise<Driver> {
    return presentDriver(await this.drivers.read(driver.id), this.links);
  }

  @Put('online')
  async setOnline(@Caller() driver: Member, @Body() input: OnlineDto): Promise<Driver> {
    if (input.online) await this.drivers.goOnline(driver.id, positionIn(input));
    else await this.drivers.goOffline(driver.id);
    return this.read(driver);
  }

  @Put('position')
  @HttpCode(HttpStatus.NO_CONTENT)
  refreshPosition(@Caller() driver: Member, @Body() { lat, lng }: LatLngDto): Promise<void> {
    return this.drivers.moveIfOnline(driver.id, { lat, lng });
  }
}
