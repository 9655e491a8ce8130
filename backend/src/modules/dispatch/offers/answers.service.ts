import { checkMayDrive, overlaps, type Refusal, toWallTime, wrongStatus } from '@homebell/domain';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { enforce, notFound } from '../../../common/errors/api.error.ts';
import { Clock } from '../../../infra/clock/clock.ts';
import { Area } from '../../area/area.ts';
import { SYSTEM } from '../../rides/actor.ts';
import { lockRide } from '../../rides/find-ride.ts';
import type { RideEntity } from '../../rides/ride.entity.ts';
import { HandBacks } from '../hand-backs/hand-backs.service.ts';
import { lockActingDriver } from '../lock-acting-driver.ts';
import { Assignments, CLASH, findRidesOfDriver } from './assignments.service.ts';
import { findLatestOffer, findOpenOffers } from './find-offer.ts';
import { Offers } from './offers.service.ts';

const OFFER_ENDED = { code: 'offerEnded', message: 'This offer has ended.' };

async function isSpokenFor(tx: EntityManager, driverId: string, wanted: RideEntity) {
  const offered = (await findOpenOffers(tx, driverId)).map(({ ride }) => ride);
  const accepted = await findRidesOfDriver(tx, driverId);
  return [...offered, ...accepted].some((ride) => overlaps(ride, wanted));
}

/** A driver's yes or no to a ride. Either is harmless when it is sent again. */
@Injectable()
export class Answers {
  constructor(
    private readonly db: DataSource,
    private readonly clock: Clock,
    private readonly area: Area,
    private readonly offers: Offers,
    private readonly assignments: Assignments,
    private readonly handBacks: HandBacks,
  ) {}

  async accept(caller: Member, rideId: string): Promise<void> {
    // Thrown after the commit, so that an offer which no longer fits stays withdrawn.
    enforce(await this.db.transaction((tx) => this.tryToAccept(tx, caller.id, rideId)));
  }

  /** Declines an offer, or hands the ride back if the driver has already accepted it. */
  async turnDown(caller: Member, rideId: string): Promise<void> {
    await this.db.transaction(async (tx) => {
      await lockActingDriver(tx, caller.id);
      const offer = await findLatestOffer(tx, caller.id, rideId);
      if (!offer) throw notFound('ride');

      const ride = await lockRide(tx, SYSTEM, rideId);
      const wasAccepted = offer.state === 'accepted' || offer.state === 'handedBack';
      if (ride.driverId === caller.id) await this.handBacks.handBack(tx, ride, { by: caller });
      else if (!wasAccepted) await this.offers.closeAnswered(tx, offer, 'declined');
    });
  }

  private async tryToAccept(
    tx: EntityManager,
    driverId: string,
    rideId: string,
  ): Promise<Refusal | null> {
    const driver = await lockActingDriver(tx, driverId);
    const ride = await lockRide(tx, SYSTEM, rideId);
    const offer = await findLatestOffer(tx, driverId, rideId);
    if (!offer) {
      if (ride.status === 'searching' && (await isSpokenFor(tx, driverId, ride))) return CLASH;
      throw notFound('ride');
    }
    if (ride.endedAt) return wrongStatus(ride.status);
    if (ride.driverId === driverId) return null;

    const now = this.clock.now();
    const { online, position } = driver;
    enforce(checkMayDrive(driver, toWallTime(now, this.area.timeZone).date));
    if (offer.state !== 'open' || offer.expiresAt < now || !online || !position) return OFFER_ENDED;

    const refusal = await this.assignments.assignIfItFits(tx, ride, { id: driverId, position });
    await this.offers.closeAnswered(tx, offer, refusal ? 'withdrawn' : 'accepted');
    return refusal;
  }
}
