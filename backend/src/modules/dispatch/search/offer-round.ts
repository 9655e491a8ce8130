import { setImmediate } from 'node:timers/promises';
import pMap from 'p-map';
import { logFailure } from '../../../common/errors/log-failure.ts';
import type { DriverChooser, Match } from './driver-chooser.service.ts';
import type { Fleet } from './fleet.ts';
import type { OfferSender } from './offer-sender.service.ts';
import type { WaitingRide } from './waiting-rides.ts';

const OFFERS_PER_COMMIT = 100;
/** Each keeps one of Valhalla's four threads busy. The last is left for live rides. */
const SEARCHES_AT_ONCE = 3;

type Choice = keyof DriverChooser;

/** Shares one fleet out among the rides that are waiting at one moment. */
export class OfferRound {
  offersSent = 0;

  constructor(
    private readonly fleet: Fleet,
    private readonly chooser: DriverChooser,
    private readonly sender: OfferSender,
  ) {}

  /** Offers each ride to the driver of that choice, and gives back the rides that have none. */
  async offerTo(choice: Choice, rides: WaitingRide[]): Promise<WaitingRide[]> {
    const offered = new Set<WaitingRide>();
    for (let start = 0; start < rides.length; start += OFFERS_PER_COMMIT) {
      const matches = await this.match(choice, rides.slice(start, start + OFFERS_PER_COMMIT));
      this.offersSent += await this.sender.send(matches);
      for (const { ride } of matches) offered.add(ride);
    }
    return rides.filter((ride) => !offered.has(ride));
  }

  /** Rides look side by side but take in turn, so of two that want one driver the earlier wins. */
  private async match(choice: Choice, rides: WaitingRide[]): Promise<Match[]> {
    const wishes = await pMap(rides, (ride) => this.choose(choice, ride), {
      concurrency: SEARCHES_AT_ONCE,
    });
    const matches = [];
    for (const wish of wishes.filter((found) => found !== null)) {
      const match = this.fleet.isTaken(wish.driver) ? await this.choose(choice, wish.ride) : wish;
      if (!match) continue;
      this.fleet.take(match.driver, match.ride, match.approach.pickupAt);
      matches.push(match);
    }
    return matches;
  }

  private async choose(choice: Choice, ride: WaitingRide): Promise<Match | null> {
    // Remembered drives answer at once, so without this a round could keep pings waiting.
    await setImmediate();
    try {
      return await this.chooser[choice](ride, this.fleet);
    } catch (error) {
      logFailure(`Search for ride ${ride.id}`, error);
      return null;
    }
  }
}
