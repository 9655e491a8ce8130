import { Any, type EntityManager } from 'typeorm';
import type { Member } from '../../../common/access/caller.decorator.ts';
import { AlertEntity } from '../../alerts/alert.entity.ts';
import { ChatMessageEntity } from '../../chat/chat-message.entity.ts';
import { TicketEntity } from '../../chat/ticket.entity.ts';
import { ChildEntity } from '../../children/child.entity.ts';
import { OfferEntity } from '../../dispatch/offers/offer.entity.ts';
import { DriverEntity } from '../../drivers/driver.entity.ts';
import { FileEntity } from '../../files/file.entity.ts';
import { MutedKindEntity } from '../../notifications/muted-kind.entity.ts';
import { NotificationEntity } from '../../notifications/notification.entity.ts';
import { erasePackagesOf } from '../../packages/erase-packages.ts';
import { PaymentEntity } from '../../payments/payment.entity.ts';
import { RefundEntity } from '../../payments/refund.entity.ts';
import { PlaceEntity } from '../../places/place.entity.ts';
import { RatingEntity } from '../../ratings/rating.entity.ts';
import { ridesOpenTo } from '../../rides/find-ride.ts';
import { RideEventEntity } from '../../rides/ride-event.entity.ts';
import { RideEntity } from '../../rides/ride.entity.ts';
import { ShareLinkEntity } from '../../shares/share-link.entity.ts';
import { SosEntity } from '../../sos/sos.entity.ts';
import { AgentActionEntity } from '../../support/agent-action.entity.ts';
import { PingEntity } from '../../tracking/ping.entity.ts';
import { TrackEntity } from '../../tracking/track.entity.ts';

type TheirRide = Pick<RideEntity, 'id' | 'parentId' | 'orderId' | 'packageId'>;

/** Matches the id of any of these rows. */
const anyOf = (rows: { id: string }[]) => Any(rows.map(({ id }) => id));

/** Every ride that the person had a part in, a driver's handed-back ones included. */
async function findTheirRides(tx: EntityManager, member: Member): Promise<TheirRide[]> {
  const handedBack = await tx.findBy(OfferEntity, { driverId: member.id, state: 'handedBack' });
  return tx.find(RideEntity, {
    select: { id: true, parentId: true, orderId: true, packageId: true },
    where: [ridesOpenTo(member), { id: Any(handedBack.map(({ rideId }) => rideId)) }],
  });
}

async function findRefundsFor(tx: EntityManager, rides: TheirRide[]): Promise<RefundEntity[]> {
  const payments = await tx.findBy(PaymentEntity, [
    { id: Any(rides.flatMap(({ orderId }) => orderId ?? [])) },
    { packageId: Any(rides.flatMap(({ packageId }) => packageId ?? [])) },
  ]);
  return tx.findBy(RefundEntity, { paymentId: anyOf(payments) });
}

/** What was noted about a ride may tell of either side, so it goes with whichever leaves first. */
async function eraseNotesOn(tx: EntityManager, rides: TheirRide[]): Promise<void> {
  const rideId = anyOf(rides);
  const sosEvents = await tx.findBy(SosEntity, { rideId });
  const subjectId = anyOf([...rides, ...sosEvents, ...(await findRefundsFor(tx, rides))]);
  await tx.update(AgentActionEntity, { subjectId }, { note: null });
  await tx.update(RideEventEntity, { rideId }, { note: null });
  await tx.update(RatingEntity, { rideId }, { comment: null });
  await tx.update(SosEntity, { rideId }, { carPosition: null, phonePosition: null });
}

/** The rides stay, with only their times and amounts, since drivers' earnings derive from them. */
async function eraseFamily(tx: EntityManager, parentId: string, rides: TheirRide[]): Promise<void> {
  const rideId = anyOf(rides);
  await tx.update(RideEntity, { parentId }, { stops: [], packageId: null, arriveBy: null });
  await tx.delete(PingEntity, { rideId });
  await tx.delete(ChatMessageEntity, { rideId });
  await tx.delete(ShareLinkEntity, { rideId });
  await tx.delete(AlertEntity, { rideId });
  await erasePackagesOf(tx, parentId);
  await tx.delete(ChildEntity, { parentId });
  await tx.delete(PlaceEntity, { ownerId: parentId });
}

/** Offers and ratings go with the driver's row, and the families' rides are left with no driver. */
async function eraseDriver(tx: EntityManager, driverId: string, rides: TheirRide[]): Promise<void> {
  const rideId = anyOf(rides);
  const userId = Any([...new Set(rides.map(({ parentId }) => parentId))]);
  // The notice of a distant drop-off quotes its driver.
  await tx.delete(NotificationEntity, { userId, rideId, kind: 'droppedOff' });
  await tx.delete(PingEntity, { rideId, driverId });
  await tx.delete(DriverEntity, driverId);
}

/** Everything personal but the user's own row. A new table that holds such data belongs here. */
export async function eraseRecordsOf(tx: EntityManager, member: Member): Promise<void> {
  const { id, role } = member;
  const rides = await findTheirRides(tx, member);
  await eraseNotesOn(tx, rides);
  if (role === 'driver') await eraseDriver(tx, id, rides);
  else await eraseFamily(tx, id, rides);

  await tx.delete(TrackEntity, { id: anyOf(rides) });
  await tx.delete(ChatMessageEntity, { ownerId: id });
  await tx.delete(TicketEntity, id);
  await tx.delete(SosEntity, { raisedBy: id });
  await tx.delete(AgentActionEntity, { aboutUserId: id });
  await tx.delete(NotificationEntity, { userId: id });
  await tx.delete(MutedKindEntity, { userId: id });
  await tx.delete(FileEntity, { ownerId: id });
}
