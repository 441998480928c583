import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TAB_BAR_CLEARANCE } from '@/constants/designTokens';
import { useActiveBusiness } from '@/contexts/ActiveBusinessContext';
import { useGetReportQuery } from '@/store/reportApi';

import { DateRangePicker } from './DateRangePicker';
import { ReportSkeleton } from './ReportSkeleton';
import { ReportView } from './ReportView';
import { useDateRangeSelection } from './useDateRangeSelection';

export function ReportBrowser(): ReactElement {
  const { business } = useActiveBusiness();
  const selection = useDateRangeSelection('lastThreeMonths');
  const { startDate, endDate } = selection.range;
  // The tab stays mounted in the background, where each saved order would otherwise rebuild the report.
  const query = useGetReportQuery({ businessId: business.id, range: selection.range }, { skip: !useIsFocused() });
  const report =
    query.data?.range.startDate === startDate && query.data.range.endDate === endDate && !query.isError
      ? query.data
      : null;

  return (
    <ScreenScrollView paddingBottom={TAB_BAR_CLEARANCE}>
      <DateRangePicker selection={selection} />
      {report ? <ReportView report={report} /> : <QueryFallback query={query} skeleton={<ReportSkeleton />} />}
    </ScreenScrollView>
  );
}
