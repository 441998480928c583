import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { formatRowPreview } from '@/domain/spreadsheets/sheet';
import { HEADER_SEARCH_ROW_COUNT } from '@/domain/spreadsheets/spreadsheetLimits';

import type { EditableLayout } from './useImportLayout';

const NO_HEADER_ROW = 'none';

interface SpreadsheetCardProps<Field extends string> {
  layout: EditableLayout<Field>;
  skippedCount: number;
  onClose: () => void;
}

/** Names the file under review, and lets the user choose its sheet and its header row. */
export function SpreadsheetCard<Field extends string>({
  layout,
  skippedCount,
  onClose,
}: SpreadsheetCardProps<Field>): ReactElement {
  const { t } = useTranslation();
  const { spreadsheet, sheet, table } = layout;
  const skippedSuffix = skippedCount > 0 ? ` · ${t('spreadsheets.review.skippedCount', { count: skippedCount })}` : '';

  const headerRowOptions = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => ({
    value: String(row.rowNumber),
    label: t('spreadsheets.review.row', { rowNumber: row.rowNumber }),
    description: formatRowPreview(row),
  }));

  return (
    <ListGroup>
      <ListRow
        icon="file-text"
        title={spreadsheet.name}
        subtitle={t('spreadsheets.review.rowCount', { count: table.rows.length }) + skippedSuffix}
        action={<IconButton icon="x" label={t('spreadsheets.review.startOver')} onPress={onClose} />}
      />
      {spreadsheet.sheets.length > 1 && (
        <OptionRow
          title={t('spreadsheets.review.sheet')}
          options={spreadsheet.sheets.map(({ name }) => ({ value: name, label: name }))}
          selectedValue={sheet.name}
          onSelect={(value) => layout.selectSheet(spreadsheet.sheets.find(({ name }) => name === value) ?? sheet)}
        />
      )}
      <OptionRow
        title={t('spreadsheets.review.headerRow')}
        question={t('spreadsheets.review.headerRowQuestion')}
        options={[{ value: NO_HEADER_ROW, label: t('spreadsheets.review.noHeaderRow') }, ...headerRowOptions]}
        selectedValue={String(table.headerRow?.rowNumber ?? NO_HEADER_ROW)}
        onSelect={(value) => layout.selectHeaderRow(sheet.rows.find((row) => String(row.rowNumber) === value) ?? null)}
      />
    </ListGroup>
  );
}
