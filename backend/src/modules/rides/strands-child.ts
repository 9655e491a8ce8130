import { startOfLocalDay, toWallTime } from '@homebell/domain';
import { Between, type EntityManager, In } from 'typeorm';
import { RideEntity } from './ride.entity.ts';

/** Whether this is today's ride home for a child who has already been taken to school. */
export async function cancellingStrandsChild(
  tx: EntityManager,
  { type, childId, scheduledAt }: RideEntity,
  now: Date,
  timeZone: string,
): Promise<boolean> {
  const today = toWallTime(now, timeZone).date;
  const isRideHomeToday = type === 'schoolPm' && toWallTime(scheduledAt, timeZone).date === today;
  if (!childId || !isRideHomeToday) return false;

  return tx.existsBy(RideEntity, {
    childId,
    type: 'schoolAm',
    status: In(['onboard', 'completed']),
    scheduledAt: Between(startOfLocalDay(today, timeZone), scheduledAt),
  });
}

export async function cancellingAllStrandsChild(
  tx: EntityManager,
  rides: RideEntity[],
  now: Date,
  timeZone: string,
): Promise<boolean> {
  for (const ride of rides) {
    if (await cancellingStrandsChild(tx, ride, now, timeZone)) return true;
  }
  return false;
}
