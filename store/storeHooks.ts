import { useDispatch, useSelector, useStore } from 'react-redux';

import type { OrderDraft } from '@/domain/orderDraft';

import type { AppStore, RootState } from './createAppStore';
import { selectDraft } from './draftSelectors';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Subscribes to one field, so that typing in another field does not re-render the caller. */
export function useDraftField<Field extends keyof OrderDraft>(field: Field): OrderDraft[Field] {
  return useAppSelector((state) => selectDraft(state)[field]);
}
