import { useState } from 'react';

import { assignColumn, type ImportTarget } from '@/domain/spreadsheets/columnMapping';
import { type ImportLayout, suggestLayout } from '@/domain/spreadsheets/importLayout';
import type { Sheet, SheetRow } from '@/domain/spreadsheets/sheet';
import type { Column } from '@/domain/spreadsheets/table';
import type { NamedSpreadsheet } from '@/services/spreadsheets/pickSpreadsheet';

export interface EditableLayout<Field extends string> extends ImportLayout<Field> {
  spreadsheet: NamedSpreadsheet;
  fields: readonly Field[];
  /** A required field that has no column yet. */
  missingField: Field | null;
  selectSheet: (sheet: Sheet) => void;
  selectHeaderRow: (headerRow: SheetRow | null) => void;
  selectField: (column: Column, field: Field | null) => void;
}

export function useImportLayout<Field extends string>(
  spreadsheet: NamedSpreadsheet,
  target: ImportTarget<Field>,
): EditableLayout<Field> {
  const [layout, setLayout] = useState(() => suggestLayout(spreadsheet.defaultSheet, target));

  return {
    ...layout,
    spreadsheet,
    fields: target.fields,
    missingField: target.findMissingField(layout.mapping),
    selectSheet: (sheet) => setLayout(suggestLayout(sheet, target)),
    selectHeaderRow: (headerRow) => setLayout(suggestLayout(layout.sheet, target, headerRow)),
    selectField: (column, field) =>
      setLayout({ ...layout, mapping: assignColumn(layout.mapping, { column, field }, target.joinedFields) }),
  };
}
