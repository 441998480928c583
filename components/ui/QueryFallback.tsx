import type { ReactElement } from 'react';

import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

export interface QueryState {
  isError: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryFallbackProps {
  query: QueryState;
  skeleton?: ReactElement;
}

/** What to show while `query` has no data: its error, or a skeleton. */
export function QueryFallback({ query, skeleton = <ListSkeleton /> }: QueryFallbackProps): ReactElement {
  return query.isError ? <ErrorState onRetry={query.refetch} /> : skeleton;
}
