import { Box, Group, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Navigate, NavLink, useLocation, useParams } from 'react-router';
import { MoreButton, QueryView } from '../parts/query-view.tsx';
import classes from './queue.module.css';
import { useQueuePath } from './use-queue-path.ts';

/** The width from which the style sheets put the detail beside the queue. */
const SIDE_BY_SIDE = '(width >= 64rem)';

interface QueueListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  empty: string;
  children: (item: Item) => ReactNode;
}

/** Where there is room for it, the top item opens by itself. */
export function QueueList<Item extends { id: string }>({
  query,
  empty,
  children,
}: QueueListProps<Item>) {
  const { id: chosenId } = useParams();
  const { search } = useLocation();
  const path = useQueuePath();
  const hasRoom = useMediaQuery(SIDE_BY_SIDE);
  const linkTo = ({ id }: Item) => ({ pathname: `${path}/${id}`, search });
  const [top] = query.data ?? [];

  return (
    <QueryView query={query}>
      {(items) => (
        <>
          {top && hasRoom && !chosenId && !query.isFetching && (
            <Navigate to={linkTo(top)} replace />
          )}
          {top ? (
            <ul className={classes.list}>
              {items.map((item) => (
                <li key={item.id}>
                  <NavLink to={linkTo(item)} className={classes.row}>
                    {children(item)}
                  </NavLink>
                </li>
              ))}
            </ul>
          ) : (
            <Text c="dimmed" ta="center" p="xl">
              {empty}
            </Text>
          )}
          <MoreButton query={query} label="Show more" />
        </>
      )}
    </QueryView>
  );
}

interface QueueRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** Its age or state, under the rest. */
  footnote?: ReactNode;
  badge?: ReactNode;
}

export function QueueRow({ leading, title, subtitle, footnote, badge }: QueueRowProps) {
  return (
    <>
      {leading}
      <Box flex={1} miw={0}>
        <Group justify="space-between" gap="sm" wrap="nowrap">
          <Text fw={700} truncate>
            {title}
          </Text>
          {badge}
        </Group>
        <Text size="sm" truncate>
          {subtitle}
        </Text>
        {footnote && (
          <Text size="xs" c="dimmed" mt={2}>
            {footnote}
          </Text>
        )}
      </Box>
    </>
  );
}
