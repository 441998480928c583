import type { ReactElement } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionBar, ActionBarSummary } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { closeScreen } from '@/components/ui/closeScreen';
import type { DecimalString } from '@/domain/decimal';
import type { LineItem, LineItemDetails, LineItemInput } from '@/domain/lineItem';
import { calculateLineTotal } from '@/domain/totals';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { draftActions } from '@/store/orderDraftSlice';
import { useAppDispatch, useDraftField } from '@/store/storeHooks';

import { useLineItemAddition } from './useLineItemAddition';
import { useLineItemRemoval } from './useLineItemRemoval';

interface LineItemActionBarProps {
  form: UseFormReturn<LineItemInput, unknown, LineItemDetails>;
  /** The line that the form edits, if it edits one. */
  lineItem: LineItem | undefined;
  /** Undefined while the typed text is invalid. */
  quantity: DecimalString | undefined;
  rate: DecimalString | undefined;
  onAddAnother: () => void;
}

export function LineItemActionBar({
  form,
  lineItem,
  quantity = '0',
  rate = '0',
  onAddAnother,
}: LineItemActionBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const dispatch = useAppDispatch();
  const currency = useDraftField('currency');
  const lineItems = useDraftField('lineItems');
  const addLineItems = useLineItemAddition();
  const requestRemoval = useLineItemRemoval();
  const { isDirty } = useFormState({ control: form.control });
  const { disableGuard } = useDiscardGuard(isDirty);

  function closeForm(): void {
    disableGuard();
    closeScreen();
  }

  const submit = useAsyncAction(t('errors.saveFailed'), (onApplied: () => void) =>
    form.handleSubmit((details) => {
      if (lineItem) {
        dispatch(draftActions.updateLineItem({ index: lineItems.indexOf(lineItem), changes: details }));
        onApplied();
      } else if (addLineItems([details])) {
        onApplied();
      }
    })(),
  );

  async function removeLineItem(): Promise<void> {
    if (lineItem && (await requestRemoval(lineItem))) {
      closeForm();
    }
  }

  const lineTotal = formatAmount(calculateLineTotal({ quantity, rate }), currency);
  return (
    <ActionBar summary={<ActionBarSummary label={t('lineItems.lineTotal')} amount={lineTotal} />}>
      {lineItem ? (
        <Button label={t('common.remove')} variant="outline" onPress={removeLineItem} className="grow" />
      ) : (
        <Button
          label={t('lineItems.addAnother')}
          variant="outline"
          onPress={() => submit.run(onAddAnother)}
          className="grow"
        />
      )}
      <Button label={t('common.done')} onPress={() => submit.run(closeForm)} className="min-w-32 grow" />
    </ActionBar>
  );
}
