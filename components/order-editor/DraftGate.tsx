import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/store/storeHooks';

/** Guards a screen that needs an open draft against a deep link. */
export function DraftGate({ children }: { children: ReactElement }): ReactElement {
  const hasDraft = useAppSelector((state) => state.orderDraft.draft !== null);
  return hasDraft ? children : <Redirect href="/" />;
}
