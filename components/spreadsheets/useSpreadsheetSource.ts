import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/DependenciesContext';
import type { ColumnNamePatterns } from '@/domain/spreadsheets/columnNames';
import { readSpreadsheetText } from '@/domain/spreadsheets/readSpreadsheet';
import { SpreadsheetError } from '@/domain/spreadsheets/SpreadsheetError';
import { SPREADSHEET_LIMITS } from '@/domain/spreadsheets/spreadsheetLimits';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { type NamedSpreadsheet, pickSpreadsheet } from '@/services/spreadsheets/pickSpreadsheet';

export interface SpreadsheetSource {
  spreadsheet: NamedSpreadsheet | null;
  /** Why the last file or text was rejected. */
  errorMessage: string | null;
  isReading: boolean;
  pastedText: string;
  setPastedText: (text: string) => void;
  readPastedText: () => Promise<void>;
  pickFile: () => Promise<void>;
  /** Keeps `pastedText`, so that it can be corrected. */
  closeSpreadsheet: () => void;
}

export function useSpreadsheetSource(patterns: ColumnNamePatterns): SpreadsheetSource {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const [spreadsheet, setSpreadsheet] = useState<NamedSpreadsheet | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [pastedText, setPastedText] = useState('');

  async function openSpreadsheet(readSpreadsheet: () => Promise<NamedSpreadsheet | null>): Promise<void> {
    setErrorMessage(null);
    try {
      setSpreadsheet(await readSpreadsheet());
    } catch (error) {
      if (!(error instanceof SpreadsheetError)) {
        throw error;
      }
      const replace = { ...SPREADSHEET_LIMITS, rowNumber: error.rowNumber };
      setErrorMessage(t(`spreadsheets.errors.${error.code}`, { replace }));
    }
  }

  const opening = useAsyncAction(t('spreadsheets.source.readFailed'), openSpreadsheet);
  const pastedName = t('spreadsheets.source.pastedName');

  return {
    spreadsheet,
    errorMessage,
    isReading: opening.isRunning,
    pastedText,
    setPastedText,
    readPastedText: () => opening.run(async () => ({ name: pastedName, ...readSpreadsheetText(pastedText, patterns) })),
    pickFile: () => opening.run(() => pickSpreadsheet(dependencies, patterns)),
    closeSpreadsheet: () => setSpreadsheet(null),
  };
}
