import type { LatLng } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { minutesToMilliseconds } from 'date-fns';
import { LRUCache } from 'lru-cache';
import { Roads } from '../../area/roads/roads.ts';
import { TravelTimes } from '../../area/travel-times/travel-times.ts';

const REMEMBERED_DRIVES = 200_000;
/** Travel times depend on the time of day. */
const SAME_TRAFFIC_MS = minutesToMilliseconds(30);

interface Drive {
  km: number;
  typicalSeconds: number;
  cautiousSeconds: number;
}

/** Places count to about 10 m, which is as well as a phone knows where it is. */
function keyOf(from: LatLng, to: LatLng, departAt: Date): string {
  const places = [from.lat, from.lng, to.lat, to.lng].map((degrees) => degrees.toFixed(4));
  return [...places, Math.floor(departAt.getTime() / SAME_TRAFFIC_MS)].join();
}

/** Drives by road. They are remembered, so a search that waits asks the roads nothing new. */
@Injectable()
export class Drives {
  private readonly known = new LRUCache<string, { drive: Drive | null }>({
    max: REMEMBERED_DRIVES,
  });

  constructor(
    private readonly roads: Roads,
    private readonly travelTimes: TravelTimes,
  ) {}

  isKnown(from: LatLng, to: LatLng, departAt: Date): boolean {
    return this.known.has(keyOf(from, to, departAt));
  }

  /** Null if no road leads there. */
  async between(from: LatLng, to: LatLng, departAt: Date): Promise<Drive | null> {
    const key = keyOf(from, to, departAt);
    const known = this.known.get(key);
    if (known) return known.drive;

    const route = await this.roads.reach(from, to);
    const drive = route && {
      km: route.km,
      typicalSeconds: this.travelTimes.typicalSeconds(route, departAt),
      cautiousSeconds: this.travelTimes.cautiousSeconds(route, departAt),
    };
    this.known.set(key, { drive });
    return drive;
  }
}
