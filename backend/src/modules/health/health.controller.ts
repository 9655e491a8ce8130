import { Controller, Get } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Allow } from '../../common/access/allow.decorator.ts';
import { unavailable } from '../../common/errors/api.error.ts';
import { Roads } from '../area/roads/roads.ts';

const reportDown = (part: string) => () => {
  throw unavailable(`No answer from the ${part}.`);
};

@Controller('health')
@Allow('anyone')
export class HealthController {
  constructor(
    private readonly db: DataSource,
    private readonly roads: Roads,
  ) {}

  @Get()
  async check(): Promise<{ status: 'ok' }> {
    await this.db.query('SELECT 1').catch(reportDown('database'));
    await this.roads.checkHealth().catch(reportDown('roads'));
    return { status: 'ok' };
  }
}
