import { ArrayContains, type EntityManager } from 'typeorm';
import { DaysOffEntity } from './days-off/days-off.entity.ts';
import { SeriesEntity } from './series.entity.ts';

export async function forgetDaysOffOfChild(tx: EntityManager, parentId: string, childId: string) {
  const ranges = await tx.findBy(DaysOffEntity, { parentId, childIds: ArrayContains([childId]) });
  for (const range of ranges) {
    const childIds = range.childIds.filter((id) => id !== childId);
    if (childIds.length > 0) await tx.update(DaysOffEntity, range.id, { childIds });
    else await tx.delete(DaysOffEntity, range.id);
  }
}

/** Erases a parent's series, packages and days off. Their payments stay. */
export async function erasePackagesOf(tx: EntityManager, parentId: string): Promise<void> {
  await tx.delete(SeriesEntity, { parentId });
  await tx.delete(DaysOffEntity, { parentId });
}
