import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, ActionBarSummary } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import type { ValidatedField } from '@/domain/orderDraft';
import { calculateMemoizedTotals } from '@/domain/totals';
import { useFormatter } from '@/hooks/useFormatter';

import { usePrintableDraft } from './draftHooks';
import { useDraftSave } from './useDraftSave';

interface EditorActionBarProps {
  /** The bar stays mounted while hidden, because it guards the unsaved changes. */
  isHidden: boolean;
  onInvalidField: (field: ValidatedField) => void;
}

export function EditorActionBar({ isHidden, onInvalidField }: EditorActionBarProps): ReactElement | null {
  const { t } = useTranslation();
  const save = useDraftSave(onInvalidField);
  const [isSendRequested, setIsSendRequested] = useState(false);

  function startSave({ shouldSend }: { shouldSend: boolean }): void {
    setIsSendRequested(shouldSend);
    void save.run({ shouldSend });
  }

  if (isHidden) {
    return null;
  }

  return (
    <ActionBar summary={<DraftTotal />}>
      <Button
        label={t('common.save')}
        variant="outline"
        isLoading={save.isRunning && !isSendRequested}
        isDisabled={save.isRunning && isSendRequested}
        onPress={() => startSave({ shouldSend: false })}
        className="grow"
      />
      <Button
        label={t('editor.saveAndSend')}
        icon="send"
        isLoading={save.isRunning && isSendRequested}
        isDisabled={save.isRunning && !isSendRequested}
        onPress={() => startSave({ shouldSend: true })}
        className="grow"
      />
    </ActionBar>
  );
}

export function DraftTotal(): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const order = usePrintableDraft();

  return (
    <ActionBarSummary
      label={t('editor.total', { count: order.lineItems.length })}
      amount={formatAmount(calculateMemoizedTotals(order).total, order.currency)}
    />
  );
}
