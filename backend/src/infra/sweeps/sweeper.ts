import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { DiscoveryService } from '@nestjs/core';
import { SchedulerRegistry } from '@nestjs/schedule';
import { secondsToMilliseconds } from 'date-fns';
import { logFailure } from '../../common/errors/log-failure.ts';
import { RunsEvery, type Sweep } from './sweep.decorator.ts';

const MAX_CATCH_UP_ROUNDS = 200;

/** Runs every provider marked `@RunsEvery`. Each has its own timer, so none waits for another. */
@Injectable()
export class Sweeper implements OnModuleDestroy {
  private readonly running = new Map<Sweep, Promise<number>>();

  constructor(
    private readonly discovery: DiscoveryService,
    private readonly scheduler: SchedulerRegistry,
  ) {}

  start(): void {
    for (const { sweep, seconds } of this.findSweeps()) {
      const timer = setInterval(() => void this.runOrJoin(sweep), secondsToMilliseconds(seconds));
      this.scheduler.addInterval(sweep.constructor.name, timer);
      void this.runOrJoin(sweep);
    }
  }

  /** Runs all the work that is due now, and whatever that work makes due. */
  async catchUp(): Promise<void> {
    await Promise.all(this.running.values());
    for (let round = 0; round < MAX_CATCH_UP_ROUNDS; round += 1) {
      let handled = 0;
      for (const { sweep } of this.findSweeps()) handled += await this.runOrJoin(sweep);
      if (handled === 0) return;
    }
    throw new Error('A sweep keeps finding work: a row that it deals with stays due.');
  }

  async onModuleDestroy(): Promise<void> {
    for (const name of this.scheduler.getIntervals()) this.scheduler.deleteInterval(name);
    await Promise.all(this.running.values());
  }

  private runOrJoin(sweep: Sweep): Promise<number> {
    const run =
      this.running.get(sweep) ??
      sweep
        .run()
        .catch((error: unknown) => {
          logFailure(sweep.constructor.name, error);
          return 0;
        })
        .finally(() => this.running.delete(sweep));
    this.running.set(sweep, run);
    return run;
  }

  private findSweeps(): { sweep: Sweep; seconds: number }[] {
    return this.discovery.getProviders({ metadataKey: RunsEvery.KEY }).flatMap((provider) => {
      const pace = this.discovery.getMetadataByDecorator(RunsEvery, provider);
      return pace ? [{ sweep: provider.instance as Sweep, seconds: pace.seconds }] : [];
    });
  }
}
