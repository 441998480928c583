import { type ReactElement, useEffect } from 'react';

import { DraftGate } from '@/components/order-editor/DraftGate';
import { OrderEditor } from '@/components/order-editor/OrderEditor';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch } from '@/store/storeHooks';

export default function OrderEditorScreen(): ReactElement {
  const dispatch = useAppDispatch();

  useEffect(() => {
    return () => void dispatch(draftActions.closeDraft());
  }, [dispatch]);

  return (
    <DraftGate>
      <OrderEditor />
    </DraftGate>
  );
}
