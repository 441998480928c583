import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddItemsBar } from '@/components/line-items/AddItemsBar';
import { LineItemSummary } from '@/components/line-items/LineItemSummary';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { sumDecimals } from '@/domain/decimal';
import type { LineItemDetails } from '@/domain/lineItem';
import { LINE_ITEM_TARGET } from '@/domain/spreadsheets/lineItemTarget';
import { isPriceList, reviewLineItems } from '@/domain/spreadsheets/reviewLineItems';
import type { AcceptedRow } from '@/domain/spreadsheets/reviewRows';
import { calculateLineTotal } from '@/domain/totals';
import type { NamedSpreadsheet } from '@/services/spreadsheets/pickSpreadsheet';

import { ImportReview } from './ImportReview';
import { LineItemWarnings } from './LineItemWarnings';
import { NumberQuestions } from './NumberQuestions';
import { PriceListRow } from './PriceListRow';
import { useImportLayout } from './useImportLayout';
import { useNumberQuestions } from './useNumberQuestions';
import { usePriceListSelection } from './usePriceListSelection';

interface LineItemReviewProps {
  spreadsheet: NamedSpreadsheet;
  onAdd: (lineItems: LineItemDetails[]) => void;
  onClose: () => void;
}

export function LineItemReview({ spreadsheet, onAdd, onClose }: LineItemReviewProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const layout = useImportLayout(spreadsheet, LINE_ITEM_TARGET);
  const { table, mapping, missingField } = layout;

  const questions = useNumberQuestions(layout);
  const { notation } = questions;
  const review = useMemo(
    () => (notation && !missingField ? reviewLineItems(table, mapping, notation) : null),
    [table, mapping, missingField, notation],
  );

  const needsSelection = review !== null && isPriceList(mapping);
  const selection = usePriceListSelection(layout.sheet.name, needsSelection ? review.acceptedRows : []);
  const acceptedItems = useMemo(() => review?.acceptedRows.map(({ value }) => value) ?? [], [review]);
  const lineItems = needsSelection ? selection.lineItems : acceptedItems;
  const subtotal = useMemo(() => sumDecimals(lineItems.map(calculateLineTotal)), [lineItems]);

  function addItems(): void {
    if (selection.firstInvalidRow) {
      // Searching for the item brings its row and its error into view.
      selection.setSearchText(selection.firstInvalidRow.value.description);
    } else {
      onAdd(lineItems);
    }
  }

  async function confirmClose(): Promise<void> {
    const answer = await requestConfirmation({
      icon: 'rotate-ccw',
      title: t('spreadsheets.lineItems.startOver.title'),
      message: t('spreadsheets.lineItems.startOver.message'),
      confirmLabel: t('common.discard.confirm'),
      declineLabel: t('common.discard.decline'),
      isDestructive: true,
    });
    if (answer === 'confirmed') {
      onClose();
    }
  }

  function renderAcceptedRow(row: AcceptedRow<LineItemDetails>): ReactElement {
    return needsSelection ? (
      <PriceListRow
        lineItem={row.value}
        quantityText={selection.getQuantityText(row)}
        onChange={(text) => selection.setQuantityText(row, text)}
      />
    ) : (
      <View accessible className="px-4 py-3">
        <LineItemSummary lineItem={row.value} />
      </View>
    );
  }

  const searchField = (
    <SearchField
      placeholder={t('spreadsheets.lineItems.searchPriceList')}
      value={selection.searchText}
      onChangeText={selection.setSearchText}
    />
  );

  return (
    <>
      <ImportReview
        layout={layout}
        review={review}
        renderAcceptedRow={renderAcceptedRow}
        search={needsSelection ? { field: searchField, matchingRows: selection.matchingRows } : undefined}
        onClose={selection.selectedCount > 0 ? confirmClose : onClose}
      >
        <NumberQuestions questions={questions} />
        {review && notation && (
          <LineItemWarnings
            table={table}
            mapping={mapping}
            acceptedRows={review.acceptedRows}
            decimalSep={notation.decimalSep}
          />
        )}
        {needsSelection && <Notice icon="list" message={t('spreadsheets.lineItems.priceListHint')} />}
      </ImportReview>
      <AddItemsBar
        itemCount={needsSelection ? selection.selectedCount : lineItems.length}
        subtotal={subtotal}
        onPress={addItems}
      />
    </>
  );
}
