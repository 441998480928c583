import type { ColumnNamePatterns } from '@/domain/spreadsheets/columnNames';
import { checkSpreadsheetSize, readSpreadsheetBytes, type Spreadsheet } from '@/domain/spreadsheets/readSpreadsheet';

import type { AppDependencies } from '../AppDependencies';

export interface NamedSpreadsheet extends Spreadsheet {
  name: string;
}

/** Resolves to null after a cancellation. Rejects with a `SpreadsheetError` when the file cannot be imported. */
export async function pickSpreadsheet(
  { documentPicker, fileStore }: AppDependencies,
  patterns: ColumnNamePatterns,
): Promise<NamedSpreadsheet | null> {
  const file = await documentPicker.pickDocument();
  if (!file) {
    return null;
  }

  checkSpreadsheetSize(file.sizeBytes ?? (await fileStore.getSizeBytes(file.uri)) ?? 0);
  return { name: file.name, ...readSpreadsheetBytes(await fileStore.readBytes(file.uri), patterns) };
}
