import type {InfiniteData} from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The options of `useInfiniteQuery` for a route that takes a `cursor`. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>) => page.nextCursor,
};

export function selectPageItems<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Caps what an infinite query stores on the phone. Other data is returned unchanged. */
export function keepFirstPage(data: unknown): unknown {
  return isInfiniteData(data)
    ? {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)}
    : data;
}
