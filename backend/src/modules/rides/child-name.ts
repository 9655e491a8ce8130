import { firstName } from '@homebell/domain';
import type { EntityManager } from 'typeorm';
import { ChildEntity } from '../children/child.entity.ts';
import type { RideEntity } from './ride.entity.ts';

/** How a notice to the parent names the ride's child. */
export async function childNameOf(
  tx: EntityManager,
  { childId }: Pick<RideEntity, 'childId'>,
): Promise<string> {
  const child = childId && (await tx.findOneBy(ChildEntity, { id: childId }));
  return child ? firstName(child.name) : 'Your child';
}
