import { Config } from '@homebell/backend/config/config';
import { Clock } from '@homebell/backend/infra/clock/clock';
import { readAddressFile } from '@homebell/backend/modules/area/addresses/address-file';
import { Area } from '@homebell/backend/modules/area/area';
import { DriverEntity } from '@homebell/backend/modules/drivers/driver.entity';
import { FileEntity } from '@homebell/backend/modules/files/file.entity';
import { addLocalDays, toWallTime } from '@homebell/domain';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { addHours, subSeconds } from 'date-fns';
import { DataSource, IsNull } from 'typeorm';
import { TestUsers } from '../server/test-users.service.ts';
import { ApiCaller } from '../simulator/api-caller.ts';
import { SimulatedDriver } from '../simulator/simulated-driver.ts';
import { AGENT, type DemoDriver, DRIVER, PARENT, SIMULATED_DRIVERS } from './cast.ts';
import { choosePlaces } from './choose-places.ts';
import { DemoFamily } from './demo-family.ts';
import { FastForward } from './fast-forward.service.ts';
import { Fleet } from './fleet.sweep.ts';
import { drawPortrait } from './portrait.ts';
import { SupportQueues } from './support-queues.service.ts';

/** Long enough to see the car draw up. */
const PICKUP_LEAD_SECONDS = 40;
const SCHOOL_DAY_HOURS = 12;

@Injectable()
export class Demo implements OnModuleDestroy {
  private family!: Promise<DemoFamily>;
  private goingToSchool: Promise<void> | null = null;

  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly area: Area,
    private readonly testUsers: TestUsers,
    private readonly fleet: Fleet,
    private readonly fastForward: FastForward,
    private readonly queues: SupportQueues,
  ) {}

  /** Call it once the server listens, since the demo's people use its API. */
  async open(serverUrl: string): Promise<void> {
    this.family = this.signInCast(serverUrl);
    await this.family;
  }

  /** Runs on to just before the demo family's next pickup for school, unless one is under way. */
  goToSchoolRun(): Promise<void> {
    this.goingToSchool ??= this.runOnToSchoolRun().finally(() => (this.goingToSchool = null));
    return this.goingToSchool;
  }

  async onModuleDestroy(): Promise<void> {
    await this.goingToSchool;
  }

  private async runOnToSchoolRun(): Promise<void> {
    const family = await this.family;
    this.fleet.givesWayToPeople = false;
    try {
      await this.fastForward.to(this.clock.now());
      if (!(await family.nextSchoolRun())) await this.startTerm(family);
      const ride = await family.nextSchoolRun();
      if (ride) await this.fastForward.to(subSeconds(ride.scheduledAt, PICKUP_LEAD_SECONDS));
      await this.queues.fill(family.api);
    } finally {
      this.fleet.givesWayToPeople = true;
    }
  }

  /** The first day passes at once, so that the family has a history. */
  private async startTerm(family: DemoFamily): Promise<void> {
    const today = toWallTime(this.clock.now(), this.area.timeZone).date;
    const firstDay = addLocalDays(today, 1);
    await family.cancelPackagesElsewhere();
    await family.buyPackages(firstDay);
    const first = await family.nextSchoolRun();
    if (first) await this.fastForward.to(addHours(first.scheduledAt, SCHOOL_DAY_HOURS));
    await family.rateRidesFrom(firstDay);
    await family.deletePlacesElsewhere();
    await family.readNotices();
  }

  private async signInCast(serverUrl: string): Promise<DemoFamily> {
    const parent = new ApiCaller(serverUrl, (await this.testUsers.signIn(PARENT)).token);
    const addresses = await readAddressFile(this.config.areaDir);
    const { family, bases } = await choosePlaces(parent, this.area, addresses);

    await this.testUsers.signIn(AGENT);
    await this.signInDriver(DRIVER);
    for (const [index, driver] of SIMULATED_DRIVERS.entries()) {
      const { id, token } = await this.signInDriver(driver);
      const api = new ApiCaller(serverUrl, token);
      this.fleet.drivers.set(id, new SimulatedDriver(api, bases[index] ?? family.home));
    }
    return new DemoFamily(parent, this.area, family);
  }

  private async signInDriver({ vehicle, looks, ratings, ...person }: DemoDriver) {
    const { token, user } = await this.testUsers.signIn(person);
    const id = user?.id ?? '';
    if (await this.db.manager.existsBy(DriverEntity, { id, photoFileId: IsNull() })) {
      const bytes = await drawPortrait(looks);
      const photo = await this.db.manager.save(FileEntity, {
        ownerId: id,
        contentType: 'image/jpeg',
        bytes,
      });
      await this.db.manager.update(DriverEntity, id, {
        ...ratings,
        vehicle,
        photoFileId: photo.id,
      });
    }
    return { id, token };
  }
}
