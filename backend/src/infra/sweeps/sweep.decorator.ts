import { DiscoveryService } from '@nestjs/core';

/** Timed work. It finds what is due in the database, so a crash or a second server is harmless. */
export interface Sweep {
  /** Resolves to how many rows it dealt with. A row that was dealt with must stop being due. */
  run(): Promise<number>;
}

/** Marks a provider that implements `Sweep`. */
export const RunsEvery = DiscoveryService.createDecorator<{ seconds: number }>();
