import { useState } from 'react';

import type { DateRange } from '@/domain/dates';
import { getPresetRange } from '@/domain/reports/dateRanges';
import { useToday } from '@/hooks/useToday';

export const RANGE_OPTIONS = ['thisMonth', 'lastThreeMonths', 'thisYear', 'custom'] as const;
type RangeOption = (typeof RANGE_OPTIONS)[number];

export interface DateRangeSelection {
  option: RangeOption;
  range: DateRange;
  setOption: (option: RangeOption) => void;
  setCustomRange: (range: DateRange) => void;
}

/** The state of a `DateRangePicker`. */
export function useDateRangeSelection(initialOption: Exclude<RangeOption, 'custom'>): DateRangeSelection {
  const today = useToday();
  const [option, setOption] = useState<RangeOption>(initialOption);
  const [customRange, setCustomRange] = useState(() => getPresetRange(initialOption, today));

  return {
    option,
    range: option === 'custom' ? customRange : getPresetRange(option, today),
    setOption,
    setCustomRange,
  };
}
