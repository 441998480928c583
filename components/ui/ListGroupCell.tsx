import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface ListGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a `ListGroup`. */
export function ListGroupCell({ isFirst, isLast, children }: ListGroupCellProps): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-divider bg-surface',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card',
      )}
    >
      {children}
    </View>
  );
}
