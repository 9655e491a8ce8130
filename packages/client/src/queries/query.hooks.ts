import type { Page } from '@homebell/domain';
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

/** The first part of every query key, and so the unit in which cached data goes stale. */
export type Resource =
  | 'children'
  | 'chat'
  | 'daysOff'
  | 'driver'
  | 'earnings'
  | 'notifications'
  | 'offers'
  | 'packages'
  | 'payments'
  | 'places'
  | 'profile'
  | 'rides'
  | 'shares'
  | 'support';

/**
 * A write, and the resources that it outdates. They are read again after a failure too, since a
 * refusal often means that the screen was out of date, and a lost reply may hide a success.
 * Writes that name the same `queue` are sent one after another.
 */
export function useWrite<Reply, Input = void>(
  write: (input: Input) => Promise<Reply>,
  outdates: Resource[],
  queue?: string,
) {
  const queryClient = useQueryClient();
  const refresh = () =>
    Promise.all(outdates.map((name) => queryClient.invalidateQueries({ queryKey: [name] })));
  return useMutation({
    mutationFn: (input: Input) => write(input),
    scope: queue ? { id: queue } : undefined,
    onSuccess: refresh,
    onError: () => void refresh(),
  });
}

const joinPages = <Item>(data: InfiniteData<Page<Item>>) =>
  data.pages.flatMap((page) => page.items);

/** A long list, read a page at a time. Its `data` is the items so far. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  readPage: (cursor?: string) => Promise<Page<Item>>,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages<Item>,
  });
}
