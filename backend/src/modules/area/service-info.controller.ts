import type { ServiceInfo } from '@homebell/domain';
import { Controller, Get } from '@nestjs/common';
import { Allow } from '../../common/access/allow.decorator.ts';
import { Config } from '../../config/config.ts';
import { Area } from './area.ts';

@Controller('service')
export class ServiceInfoController {
  constructor(
    private readonly area: Area,
    private readonly config: Config,
  ) {}

  @Get()
  @Allow('anyone')
  read(): ServiceInfo {
    const { country, timeZone, bounds, center } = this.area;
    const { currency, supportPhone, emergencyPhone } = this.config;
    return { country, timeZone, bounds, center, currency, supportPhone, emergencyPhone };
  }
}
