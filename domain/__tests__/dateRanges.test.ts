import { getPresetRange } from '../reports/dateRanges';

it.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['lastThreeMonths', '2027-01-08', '2026-11-01', '2027-01-31'],
  ['thisYear', '2027-01-08', '2027-01-01', '2027-12-31'],
])('%s on %s runs from %s to %s', (preset, today, startDate, endDate) => {
  expect(getPresetRange(preset, today)).toEqual({ startDate, endDate });
});
