import { type Contact, createContactSnapshot } from '@/domain/contact';
import { useLazyGetLastCurrencyQuery } from '@/store/draftApi';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch } from '@/store/storeHooks';

/** Returns a function that makes a contact the vendor or the recipient of the open draft. */
export function useDraftContactSetter(): (contact: Contact) => Promise<void> {
  const dispatch = useAppDispatch();
  const [getLastCurrency] = useLazyGetLastCurrencyQuery();

  return async (contact) => {
    const snapshot = createContactSnapshot(contact);
    if (contact.kind === 'recipient') {
      dispatch(draftActions.updateDraft({ recipientSnapshot: snapshot }));
      return;
    }

    dispatch(draftActions.updateDraft({ vendorId: contact.id, vendorSnapshot: snapshot }));
    const { data: lastCurrency } = await getLastCurrency(contact);
    if (lastCurrency) {
      dispatch(draftActions.preselectCurrency(lastCurrency));
    }
  };
}
