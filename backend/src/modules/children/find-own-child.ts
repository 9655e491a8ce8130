import type { EntityManager } from 'typeorm';
import { notFound } from '../../common/errors/api.error.ts';
import { ChildEntity } from './child.entity.ts';

export async function findOwnChild(
  tx: EntityManager,
  parentId: string,
  id: string,
): Promise<ChildEntity> {
  const child = await tx.findOneBy(ChildEntity, { id, parentId });
  if (!child) throw notFound('child');
  return child;
}
