import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DATE_FIELD_MIN_WIDTH, DateField } from '@/components/ui/DateField';
import { FieldRow } from '@/components/ui/FieldRow';
import type { CalendarDate } from '@/domain/dates';
import { getPresetRange } from '@/domain/reports/dateRanges';
import { useToday } from '@/hooks/useToday';

import { type DateRangeSelection, RANGE_OPTIONS } from './useDateRangeSelection';

export function DateRangePicker({ selection }: { selection: DateRangeSelection }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { option, range, setOption, setCustomRange } = selection;

  // Moving one end past the other moves both, so that the range is never inverted.
  function changeStartDate(startDate: CalendarDate): void {
    setCustomRange({ startDate, endDate: startDate > range.endDate ? startDate : range.endDate });
  }

  function changeEndDate(endDate: CalendarDate): void {
    setCustomRange({ startDate: endDate < range.startDate ? endDate : range.startDate, endDate });
  }

  return (
    <>
      <ChipGroup
        options={RANGE_OPTIONS.map((value) => ({ value, label: t(`reports.ranges.${value}`) }))}
        selectedValue={option}
        onSelect={setOption}
      />
      {option === 'custom' && (
        <>
          <FieldRow minFieldWidth={DATE_FIELD_MIN_WIDTH}>
            <DateField label={t('reports.labels.startDate')} date={range.startDate} onChange={changeStartDate} />
            <DateField label={t('reports.labels.endDate')} date={range.endDate} onChange={changeEndDate} />
          </FieldRow>
          <Button
            label={t('reports.ranges.lastMonth')}
            icon="rotate-ccw"
            variant="outline"
            isCompact
            onPress={() => setCustomRange(getPresetRange('lastMonth', today))}
            className="self-start"
          />
        </>
      )}
    </>
  );
}
