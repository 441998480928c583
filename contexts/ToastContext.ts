import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

type ShowToast = (message: string) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** A toast confirms a finished action. `useAsyncAction` shows failures. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
