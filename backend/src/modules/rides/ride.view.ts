import {
  ageInYears,
  type LocalDate,
  type Ride,
  type RideChild,
  type TimelineEntry,
} from '@homebell/domain';
import type { ChildEntity } from '../children/child.entity.ts';
import { presentDriverCard } from '../drivers/driver.view.ts';
import type { FileLinks } from '../files/file-links.service.ts';
import type { Actor } from './actor.ts';
import type { RideEventEntity } from './ride-event.entity.ts';
import type { RideEntity } from './ride.entity.ts';

export interface RideViewing {
  viewer: Actor;
  today: LocalDate;
  links: FileLinks;
}

const instantOrNull = (date: Date | null) => date && date.toISOString();

function presentRideChild(child: ChildEntity, { today, links }: RideViewing): RideChild {
  const { name, notes, colorIndex } = child;
  const age = ageInYears(child.birthDate, today);
  return { name, age, notes, colorIndex, photoUrl: links.urlOf(child.photoFileId) };
}

export function presentRide(ride: RideEntity, viewing: RideViewing): Ride {
  const seesFamily = viewing.viewer.role !== 'driver' || ride.endedAt === null;
  return {
    id: ride.id,
    parentId: ride.parentId,
    childId: ride.childId,
    packageId: ride.packageId,
    orderId: ride.orderId,
    driverId: ride.driverId,
    type: ride.type,
    status: ride.status,
    scheduledAt: ride.scheduledAt.toISOString(),
    plannedEndAt: ride.plannedEndAt.toISOString(),
    promisedAt: instantOrNull(ride.promisedAt),
    startBy: instantOrNull(ride.startBy),
    arriveBy: ride.arriveBy,
    movedFrom: instantOrNull(ride.movedFrom),
    isMakeUp: ride.isMakeUp,
    endedAt: instantOrNull(ride.endedAt),
    stops: seesFamily ? ride.stops : [],
    km: ride.km,
    fareMinor: ride.fareMinor,
    cancelledBy: ride.cancelledBy,
    cancelReason: ride.cancelReason,
    cancelFeeMinor: ride.cancelFeeMinor,
    child: seesFamily && ride.child ? presentRideChild(ride.child, viewing) : null,
    driver: ride.driver ? presentDriverCard(ride.driver, viewing.links) : null,
    runningLateAt: instantOrNull(ride.runningLateAt),
    etaAt: instantOrNull(ride.etaAt),
    position: ride.position,
    signalLost: ride.signalLost,
  };
}

/** A note may name the child or an address, so drivers don't get it. */
export function presentTimelineEntry(event: RideEventEntity, viewer: Actor): TimelineEntry {
  const note = viewer.role === 'driver' ? null : event.note;
  return { status: event.status, by: event.actorRole, at: event.at.toISOString(), note };
}
