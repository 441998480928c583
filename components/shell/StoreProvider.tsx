import { type ReactElement, type ReactNode, useState } from 'react';
import { Provider } from 'react-redux';

import { useDependencies } from '@/contexts/DependenciesContext';
import { createAppStore } from '@/store/createAppStore';

export function StoreProvider({ children }: { children: ReactNode }): ReactElement {
  const dependencies = useDependencies();
  const [store] = useState(() => createAppStore(dependencies));

  return <Provider store={store}>{children}</Provider>;
}
