import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import type { LineItem } from '@/domain/lineItem';
import type { GoodsReceipt } from '@/domain/receipt';
import { useDeleteAction } from '@/hooks/useDeleteAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useDeleteReceiptMutation } from '@/store/receiptApi';

/** More lines than the subtitle can show. */
const MAX_SUMMARY_LINE_COUNT = 10;

export function ReceiptRow({ receipt, lineItems }: { receipt: GoodsReceipt; lineItems: LineItem[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const [deleteReceipt] = useDeleteReceiptMutation();
  const deletion = useDeleteAction();
  const date = formatDate(receipt.receivedDate);

  const lineSummaries = receipt.lines.slice(0, MAX_SUMMARY_LINE_COUNT).flatMap(({ lineItemId, receivedQuantity }) => {
    const lineItem = lineItems.find(({ id }) => id === lineItemId);
    return lineItem ? `${formatQuantity(receivedQuantity, lineItem.unit)} ${lineItem.description}` : [];
  });

  function requestDeletion(): Promise<void> {
    return deletion.run({
      name: t('receiving.history.name', { date }),
      consequences: t('receiving.history.deleteMessage'),
      deleteRecord: () => deleteReceipt(receipt).unwrap(),
    });
  }

  return (
    <ListRow
      icon="package"
      title={t('receiving.history.title', { count: receipt.lines.length })}
      subtitle={[date, ...lineSummaries].join(' · ')}
      action={
        <IconButton
          icon="trash-2"
          size={18}
          label={t('receiving.history.delete', { date })}
          onPress={requestDeletion}
        />
      }
    />
  );
}
