import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';

import { ColumnTile } from './ColumnTile';
import type { ImportField } from './ImportField';
import type { EditableLayout } from './useImportLayout';

/** An accounting export has dozens of columns that no field takes. */
const INITIAL_UNMAPPED_COLUMN_COUNT = 3;

export function ColumnMappingSection<Field extends ImportField>({
  layout,
}: {
  layout: EditableLayout<Field>;
}): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { table, mapping, missingField, isInferred } = layout;

  const fieldsByColumn = new Map(mapping.map(({ column, field }) => [column, field]));
  const unmappedColumns = table.columns.filter((column) => !fieldsByColumn.has(column));
  const hiddenColumns = isExpanded || isInferred ? [] : unmappedColumns.slice(INITIAL_UNMAPPED_COLUMN_COUNT);
  const visibleColumns = table.columns.filter((column) => !hiddenColumns.includes(column));

  const hint = (
    <AppText variant="caption" color="foregroundMuted" className="shrink">
      {t('spreadsheets.review.columnsHint')}
    </AppText>
  );

  return (
    <Section title={t('spreadsheets.review.columns')} action={hint}>
      <View className="flex-row flex-wrap gap-2">
        {visibleColumns.map((column) => (
          <ColumnTile
            key={column.index}
            column={column}
            fields={layout.fields}
            selectedField={fieldsByColumn.get(column) ?? null}
            onSelect={(field) => layout.selectField(column, field)}
          />
        ))}
      </View>
      {hiddenColumns.length > 0 && (
        <TextButton
          label={t('spreadsheets.review.moreColumns', { count: hiddenColumns.length })}
          onPress={() => setIsExpanded(true)}
          className="-my-2"
        />
      )}
      {missingField && (
        <Notice
          isError
          message={t('spreadsheets.review.missingField', { field: t(`spreadsheets.fields.${missingField}`) })}
        />
      )}
      {isInferred && !missingField && <Notice message={t('spreadsheets.review.inferred')} />}
    </Section>
  );
}
