import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  type keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** The shape of a paged list in the query cache. */
export type PagedData<Item> = InfiniteData<Page<Item>, string | undefined>;

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>(data: PagedData<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** The cursor-paged counterpart of useScreenQuery. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  getPage: (cursor: string | undefined) => Promise<Page<Item>>,
  options?: { placeholderData: typeof keepPreviousData },
): PagedQuery<Item> {
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | undefined>({
    queryKey,
    queryFn: ({ pageParam }) => getPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    subscribed: useIsFocused(),
    ...options,
  });
}
