import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import type { Page } from '../types/services';

const PAGE_SIZE = 40;

function flattenPages<Item>({ pages }: InfiniteData<Item[]>): Item[] {
  return pages.flat();
}

/**
 * Reads a list a page at a time. `items` is undefined until the first page has been read. After
 * `queryKey` changes, it holds the previous list while `isOutdated`.
 */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  listItems: (page: Page) => Promise<Item[]>,
) {
  const { data, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => listItems({ limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });

  const loadNextPage = () => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  };
  return { items: data, isOutdated: isPlaceholderData, loadNextPage };
}
