import type { Page, PageRequest } from '@homebell/domain';
import type { SelectQueryBuilder } from 'typeorm';

const DEFAULT_PAGE_SIZE = 50;

interface PageOrder<Column> {
  by: Column;
  direction: 'ASC' | 'DESC';
}

/** The cursor is the last row's time and id, so a page costs the same however deep it lies. */
export async function readPage<
  Column extends string,
  Row extends { id: string } & Record<Column, Date>,
>(
  query: SelectQueryBuilder<Row>,
  { by, direction }: PageOrder<Column>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageRequest,
): Promise<Page<Row>> {
  const time = `${query.alias}.${by}`;
  const id = `${query.alias}.id`;
  if (cursor) {
    const [milliseconds, afterId] = cursor.split('_');
    const beyond = direction === 'ASC' ? '>' : '<';
    query.andWhere(`(${time}, ${id}) ${beyond} (:afterTime, :afterId)`, {
      afterTime: new Date(Number(milliseconds)),
      afterId,
    });
  }
  const rows = await query
    .orderBy({ [time]: direction, [id]: direction })
    .limit(limit + 1)
    .getMany();

  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: last ? `${last[by].getTime()}_${last.id}` : null };
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(present), nextCursor: page.nextCursor };
}

/** For a list that a rule keeps short. */
export function onlyPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
