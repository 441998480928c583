import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { LineItemDetails } from '@/domain/lineItem';
import type { DecimalSeparator } from '@/domain/numberFormat';
import type { ColumnMapping } from '@/domain/spreadsheets/columnMapping';
import type { LineItemField } from '@/domain/spreadsheets/lineItemFields';
import {
  findForeignCurrency,
  findUnusedTaxColumn,
  listMismatchedRowNumbers,
} from '@/domain/spreadsheets/lineItemWarnings';
import type { AcceptedRow } from '@/domain/spreadsheets/reviewRows';
import type { Table } from '@/domain/spreadsheets/table';
import { useDraftField } from '@/store/storeHooks';

interface LineItemWarningsProps {
  table: Table;
  mapping: ColumnMapping<LineItemField>;
  acceptedRows: AcceptedRow<LineItemDetails>[];
  decimalSep: DecimalSeparator;
}

/** Says where the order would differ from what the file states. Memoized, because it reads every row. */
export const LineItemWarnings = memo(function LineItemWarnings(props: LineItemWarningsProps): ReactElement {
  const { table, mapping, acceptedRows, decimalSep } = props;
  const { t } = useTranslation();
  const currency = useDraftField('currency');
  const mark = findForeignCurrency(table, mapping, currency);
  const taxColumn = findUnusedTaxColumn(table, mapping);
  const rowNumbers = listMismatchedRowNumbers(table, mapping, acceptedRows, decimalSep);

  return (
    <>
      {mark !== undefined && <Notice message={t('spreadsheets.lineItems.foreignCurrency', { mark, currency })} />}
      {taxColumn && <Notice message={t('spreadsheets.lineItems.unusedTax', { name: taxColumn.name })} />}
      {rowNumbers.length > 0 && (
        <Notice
          message={t('spreadsheets.lineItems.mismatch', { count: rowNumbers.length, rowNumber: rowNumbers[0] })}
        />
      )}
    </>
  );
});
