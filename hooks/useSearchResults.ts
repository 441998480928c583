import { useMemo } from 'react';

import { createSearchKey } from '@/domain/textKeys';
import { createSearchMatcher } from '@/domain/textSearch';

/** Searches a list that is in memory. The keys are computed again when `items` or `getText` changes identity. */
export function useSearchResults<Item>(items: Item[], getText: (item: Item) => string, searchText: string): Item[] {
  const entries = useMemo(
    () => items.map((item) => ({ item, searchKey: createSearchKey(getText(item)) })),
    [items, getText],
  );

  return useMemo(() => {
    const isMatch = createSearchMatcher(searchText);
    return entries.filter(({ searchKey }) => isMatch(searchKey)).map(({ item }) => item);
  }, [entries, searchText]);
}
