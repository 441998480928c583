import partition from 'lodash/partition';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ui/ChipGroup';
import { GroupedList } from '@/components/ui/GroupedList';
import { KeyboardScrollView } from '@/components/ui/KeyboardScrollView';
import { NoResultsState } from '@/components/ui/NoResultsState';
import type { AcceptedRow, RowReview, SkippedRow } from '@/domain/spreadsheets/reviewRows';
import { useFormatter } from '@/hooks/useFormatter';

import { ColumnMappingSection } from './ColumnMappingSection';
import type { ImportField } from './ImportField';
import { SkippedRowView } from './SkippedRowView';
import { SpreadsheetCard } from './SpreadsheetCard';
import type { EditableLayout } from './useImportLayout';

const ROW_FILTERS = ['accepted', 'skipped', 'existing'] as const;
type RowFilter = (typeof ROW_FILTERS)[number];

interface ImportReviewProps<Value, Field extends ImportField> {
  layout: EditableLayout<Field>;
  /** Null while the rows cannot be read without an answer from the user. */
  review: RowReview<Value, Field> | null;
  renderAcceptedRow: (row: AcceptedRow<Value>) => ReactElement;
  /** A search field above the accepted rows, and the rows that match it. */
  search?: { field: ReactElement; matchingRows: AcceptedRow<Value>[] };
  onClose: () => void;
  /** Questions and warnings. They come first, so that a small screen shows them without scrolling. */
  children?: ReactNode;
}

/** The review of every import: the file, its column mapping, and its rows by outcome. */
export function ImportReview<Value, Field extends ImportField>({
  layout,
  review,
  renderAcceptedRow,
  search,
  onClose,
  children,
}: ImportReviewProps<Value, Field>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [selectedFilter, setSelectedFilter] = useState<RowFilter>('accepted');

  const rowsByFilter = useMemo(() => {
    const [existing, skipped] = partition(review?.skippedRows, ({ reason }) => reason.type === 'existing');
    return { accepted: review?.acceptedRows ?? [], skipped, existing };
  }, [review]);

  const filters = ROW_FILTERS.filter((value) => rowsByFilter[value].length > 0);
  const filter = filters.includes(selectedFilter) ? selectedFilter : (filters[0] ?? 'skipped');
  const activeSearch = filter === 'accepted' ? search : undefined;

  const header = (
    <View className="gap-3 pb-3">
      {children}
      <SpreadsheetCard layout={layout} skippedCount={review?.skippedRows.length ?? 0} onClose={onClose} />
      <ColumnMappingSection layout={layout} />
      <ChipGroup
        options={filters.map((value) => ({
          value,
          label: t(`spreadsheets.review.filters.${value}`),
          badge: formatNumber(rowsByFilter[value].length),
        }))}
        selectedValue={filter}
        onSelect={setSelectedFilter}
      />
      {activeSearch?.field}
    </View>
  );

  return (
    <View className="flex-1 pt-4">
      <GroupedList<AcceptedRow<Value> | SkippedRow<Field>>
        items={activeSearch?.matchingRows ?? rowsByFilter[filter]}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        renderRow={(row) => ('reason' in row ? <SkippedRowView row={row} /> : renderAcceptedRow(row))}
        ListHeaderComponent={header}
        ListEmptyComponent={activeSearch && <NoResultsState />}
        renderScrollComponent={KeyboardScrollView}
      />
    </View>
  );
}
