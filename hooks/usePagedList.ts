import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryClient } from '@/lib/api/query-client';
import { MAX_REFRESHED_PAGES } from '@/lib/api/refresh';
import { firstPageOnly } from '@/lib/api/saved-cache';
import type { Page } from '@/types/entities';

export const NEXT_PAGE = { getNextPageParam: ({ nextCursor }: Page<unknown>) => nextCursor };

export type PagedList<Item> = ReturnType<typeof usePagedList<Item>>;

export function usePagedList<Item>(
  queryKey: QueryKey,
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>,
) {
  const { data, error, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  return {
    data: items,
    error,
    refetch,
    loadingMore: isFetchingNextPage,
    loadMore() {
      if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
    },
    /** A deep list is left out of refreshes. Back at its top it shrinks, and catches up. */
    onBackAtTop() {
      if (!data || data.pages.length <= MAX_REFRESHED_PAGES) return;
      queryClient.setQueryData(queryKey, firstPageOnly(data));
      void refetch();
    },
  };
}
