import { ScreenList, SkeletonCards } from '@homebell/ui';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Problem } from './problem.tsx';
import { QueryView } from './query-view.tsx';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  header?: ReactElement;
  empty: ReactElement;
  /** `previous` tells where a new day's heading goes. */
  children: (item: Item, previous: Item | undefined) => ReactElement;
}

/** A long list in its four states, read as it scrolls. It goes in a `<Screen scroll={false}>`. */
export function PagedList<Item extends { id: string }>({
  query,
  header,
  empty,
  children,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const items = query.data ?? [];
  const readMore = () => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <ScreenList
      data={items}
      renderItem={({ item, index }) => children(item, items[index - 1])}
      onRefresh={query.refetch}
      onEndReached={query.isFetchNextPageError ? undefined : readMore}
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <SkeletonCards label={t('common.loading')} count={1} />
        ) : (
          <Problem error={query.isFetchNextPageError ? query.error : null} onRetry={readMore} />
        )
      }
    />
  );
}
