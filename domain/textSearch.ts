import { createSearchKey } from './textKeys';

/** Bounds the predicates of a query, because SQLite rejects an expression that is deeper than 1,000. */
const MAX_TERM_COUNT = 20;

/** Returns the key of each word of `searchText`, or one key for text of more than `MAX_TERM_COUNT` words. */
export function listSearchTerms(searchText: string): string[] {
  const searchKey = createSearchKey(searchText);
  const words = searchKey.split(' ').filter(Boolean);
  return words.length > MAX_TERM_COUNT ? [searchKey] : words;
}

/** The returned function reports whether a search key contains every term of `searchText`, in any order. */
export function createSearchMatcher(searchText = ''): (searchKey: string) => boolean {
  const terms = listSearchTerms(searchText);
  return (searchKey) => terms.every((term) => searchKey.includes(term));
}
