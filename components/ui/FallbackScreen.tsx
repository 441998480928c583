import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NotFoundState } from './NotFoundState';
import { QueryFallback, type QueryState } from './QueryFallback';
import { StackScreen } from './StackScreen';

interface FallbackScreenProps {
  title: string;
  query: QueryState;
  isModal?: boolean;
  skeleton?: ReactElement;
}

/** The screen for a record that is loading, failed to load, or does not exist. */
export function FallbackScreen({ title, query, isModal, skeleton }: FallbackScreenProps): ReactElement {
  const isMissing = !query.isFetching && !query.isError;

  return (
    <StackScreen title={title} isModal={isModal}>
      <View className="flex-1 px-5 pt-4">
        {isMissing ? <NotFoundState /> : <QueryFallback query={query} skeleton={skeleton} />}
      </View>
    </StackScreen>
  );
}
