import { Clock } from '@homebell/backend/infra/clock/clock';
import { RunsEvery, type Sweep } from '@homebell/backend/infra/sweeps/sweep.decorator';
import { DriverEntity } from '@homebell/backend/modules/drivers/driver.entity';
import { RideEntity } from '@homebell/backend/modules/rides/ride.entity';
import { Injectable, Logger } from '@nestjs/common';
import { subSeconds } from 'date-fns';
import { DataSource, In, IsNull, LessThan, Not } from 'typeorm';
import type { SimulatedDriver } from '../simulator/simulated-driver.ts';

/** How long a ride is left to a person who is online as a driver. */
const FIRST_REFUSAL_SECONDS = 20;

/** Gives the simulated drivers their turns. Being a sweep, it also runs after a jump of the clock. */
@Injectable()
@RunsEvery({ seconds: 2.5 })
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
    const online = !givesWay || (await this.isRideWaiting());
    const turns = [...this.drivers.values()].map((driver) => this.takeTurn(driver, online));
    return (await Promise.all(turns)).reduce((sum, steps) => sum + steps, 0);
  }

  isPersonOnline(): Promise<boolean> {
    return this.db.manager.existsBy(DriverEntity, {
      online: true,
      id: Not(In([...this.drivers.keys()])),
    });
  }

  private isRideWaiting(): Promise<boolean> {
    const searchFrom = LessThan(subSeconds(this.clock.now(), FIRST_REFUSAL_SECONDS));
    return this.db.manager.existsBy(RideEntity, {
      status: 'searching',
      searchFrom,
      endedAt: IsNull(),
    });
  }

  /** A ride can be cancelled in the middle of a turn. The next turn starts afresh. */
  private takeTurn(driver: SimulatedDriver, online: boolean): Promise<number> {
    return driver.act({ online }).catch(({ message }: Error) => {
      if (message !== this.lastProblem) Logger.warn(message, 'Simulator');
      this.lastProblem = message;
      return 0;
    });
  }
}
