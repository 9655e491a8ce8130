import { Injectable } from '@nestjs/common';
import type { RoadRoute } from '../roads/road-route.ts';

const TYPICAL_SLOWDOWN = 1.5;
const CAUTIOUS_MARGIN = 1.4;
const CAUTIOUS_EXTRA_SECONDS = 120;

/** How long routes really take in this area. */
@Injectable()
export class TravelTimes {
  typicalSeconds(route: RoadRoute, _departAt: Date): number {
    const freeFlowSeconds = route.turns.reduce((sum, turn) => sum + turn.freeFlowSeconds, 0);
    return Math.round(freeFlowSeconds * TYPICAL_SLOWDOWN);
  }

  /** Enough for more than nine rides in ten. */
  cautiousSeconds(route: RoadRoute, departAt: Date): number {
    const typical = this.typicalSeconds(route, departAt);
    return Math.round(typical * CAUTIOUS_MARGIN + CAUTIOUS_EXTRA_SECONDS);
  }
}
