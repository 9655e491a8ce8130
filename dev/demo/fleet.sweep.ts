import { Clock } from '@homebell/backend/infra/clock/clock';
import { RunsEvery, type Sweep } from '@homebell/backend/infra/sweeps/sweep.decorator';
import { DriverEntity } from '@homebell/backend/modules/drivers/driver.entity';
import { RideEntity } from '@homebell/backend/modules/rides/ride.entity';
import { Injectable, Logger } from '@nestjs/common';
import { subSeconds } from 'date-fns';
import { DataSource, In, IsNull, LessThanOrEqual, Not } from 'typeorm';
import type { SimulatedDriver } from '../simulator/simulated-driver.ts';

/** How long a ride is left to a person who is online as a driver. */
const FIRST_REFUSAL_SECONDS = 20;

/** Gives the simulated drivers their turns. Being a sweep, it also runs after a jump of the clock. */
@Injectable()
@RunsEvery({ seconds: 1 })
export class Fleet implements Sweep {
  /** By user id. */
  readonly drivers = new Map<string, SimulatedDriver>();
  givesWayToPeople = true;
  private lastProblem = '';

  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
  ) {}

  async run(): Promise<number> {
    const givesWay = this.givesWayToPeople && (await this.isPersonOnline());
    const online = !givesWay || (await this.hasSearchLasted(FIRST_REFUSAL_SECONDS));
    const drivers = [...this.drivers.values()];
    await Promise.all(drivers.map((driver) => driver.setOnline(online).catch(this.warn)));

    const mayHaveOffers = await this.hasSearchLasted(0);
    const working = drivers.filter((driver) => mayHaveOffers || !driver.isIdle);
    const taps = await Promise.all(working.map((driver) => driver.act().catch(this.warn)));
    return taps.reduce((sum, count) => sum + count, 0);
  }

  isPersonOnline(): Promise<boolean> {
    return this.db.manager.existsBy(DriverEntity, {
      online: true,
      id: Not(In([...this.drivers.keys()])),
    });
  }

  private hasSearchLasted(seconds: number): Promise<boolean> {
    const searchFrom = LessThanOrEqual(subSeconds(this.clock.now(), seconds));
    return this.db.manager.existsBy(RideEntity, {
      status: 'searching',
      searchFrom,
      endedAt: IsNull(),
    });
  }

  /** A ride can be cancelled in the middle of a turn. The next turn starts afresh. */
  private readonly warn = ({ message }: Error): number => {
    if (message !== this.lastProblem) Logger.warn(message, 'Simulator');
    this.lastProblem = message;
    return 0;
  };
}
