import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export function RadioRow(props: Omit<ListRowProps, 'role' | 'trailing'>): ReactElement {
  const checkIcon = props.isChecked ? <Icon name="check-circle" color="completed" /> : null;
  return <ListRow {...props} role="radio" trailing={checkIcon} />;
}
