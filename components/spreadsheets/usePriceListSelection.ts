import { useState } from 'react';

import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { getLineItemSchema, type LineItemDetails } from '@/domain/lineItem';
import type { AcceptedRow } from '@/domain/spreadsheets/reviewRows';
import { useSearchResults } from '@/hooks/useSearchResults';

type PriceListRow = AcceptedRow<LineItemDetails>;

interface PriceListSelection {
  searchText: string;
  setSearchText: (text: string) => void;
  matchingRows: PriceListRow[];
  /** Returns the quantity as typed, or null while the row is not selected. */
  getQuantityText: (row: PriceListRow) => string | null;
  setQuantityText: (row: PriceListRow, text: string | null) => void;
  selectedCount: number;
  /** The selected rows that have a valid quantity, in the order of the file. */
  lineItems: LineItemDetails[];
  firstInvalidRow: PriceListRow | undefined;
}

/** Stores only quantities, so that a selected row follows a later change of the column mapping. */
export function usePriceListSelection(sheetName: string, rows: PriceListRow[]): PriceListSelection {
  const { business } = useActiveBusiness();
  const [searchText, setSearchText] = useState('');
  const [quantityTexts, setQuantityTexts] = useState<Record<string, string | null>>({});
  const matchingRows = useSearchResults(rows, getDescription, searchText);

  const createRowKey = ({ rowNumber }: PriceListRow): string => `${rowNumber} ${sheetName}`;
  const getQuantityText = (row: PriceListRow): string | null => quantityTexts[createRowKey(row)] ?? null;

  const quantitySchema = getLineItemSchema(business.decimalSep).shape.quantity;
  const results = rows
    .filter((row) => getQuantityText(row) !== null)
    .map((row) => ({ row, quantity: quantitySchema.safeParse(getQuantityText(row)).data }));

  return {
    searchText,
    setSearchText,
    matchingRows,
    getQuantityText,
    setQuantityText: (row, text) => setQuantityTexts((texts) => ({ ...texts, [createRowKey(row)]: text })),
    selectedCount: results.length,
    lineItems: results.flatMap(({ row, quantity }) => (quantity ? { ...row.value, quantity } : [])),
    firstInvalidRow: results.find(({ quantity }) => !quantity)?.row,
  };
}

function getDescription({ value }: PriceListRow): string {
  return value.description;
}
