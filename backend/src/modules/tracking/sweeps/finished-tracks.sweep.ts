import { Injectable } from '@nestjs/common';
import { subMinutes } from 'date-fns';
import { DataSource } from 'typeorm';
import { Clock } from '../../../infra/clock/clock.ts';
import { sweepRows } from '../../../infra/sweeps/sweep-rows.ts';
import { RunsEvery, type Sweep } from '../../../infra/sweeps/sweep.decorator.ts';
import { TravelHistory } from '../../area/travel-times/travel-history.ts';
import { SYSTEM } from '../../rides/actor.ts';
import { findRide } from '../../rides/find-ride.ts';
import { RideEndedBy } from '../../rides/ride-ended-by.ts';
import { drivenStretches } from '../eta/driven-stretches.ts';
import { findPings } from '../find-pings.ts';
import { TrackEntity } from '../track.entity.ts';

const WAIT_FOR_LATE_PINGS_MINUTES = 10;

/** Deletes the tracks of ended rides, and learns travel times from the completed ones. */
@Injectable()
@RunsEvery({ seconds: 30 })
export class FinishedTracksSweep implements Sweep {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly history: TravelHistory,
  ) {}

  run(): Promise<number> {
    const endedBy = subMinutes(this.clock.now(), WAIT_FOR_LATE_PINGS_MINUTES);
    return sweepRows(this.db, TrackEntity, { id: RideEndedBy(endedBy) }, async (tx, track) => {
      await tx.delete(TrackEntity, track.id);
      const ride = await findRide(tx, SYSTEM, track.id);
      if (ride.status !== 'completed') return;
      await this.history.learn(tx, drivenStretches(await findPings(tx, ride), ride.stops));
    });
  }
}
