import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/Button';
import { Loaded, visibleData, type Query } from '@/components/Loaded';
import { Shimmer } from '@/components/Shimmer';
import { GUTTER } from '@/constants/theme';

interface PagedQuery<Item> extends Query<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  keyOf: (item: Item) => string;
  row: (item: Item) => ReactElement;
  /** Shown when the list has loaded and holds nothing. */
  empty: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactElement;
  gap?: number;
}

/** A list that fetches its next page near the end. It fills a `bleed` screen. */
export function PagedList<Item>({
  query,
  keyOf,
  row,
  empty,
  header,
  gap = 12,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const pages = visibleData(query)?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const fetchMore = (): unknown => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  const stalled = Boolean(items?.length && query.hasNextPage && query.error);

  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => row(item)}
      onEndReached={fetchMore}
      onRefresh={query.refetch}
      refreshing={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, gap, padding: GUTTER }}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <Shimmer rows={1} />
        ) : stalled ? (
          <Button variant="quiet" label={t('common.tryAgain')} onPress={fetchMore} />
        ) : null
      }
    />
  );
}
