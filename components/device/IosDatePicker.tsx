import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import { useThemeColors } from '@/contexts/ThemeContext';
import type { CalendarDatePickerProps } from '@/device/DeviceComponents';
import { getLocalDate, parseCalendarDate } from '@/domain/dates';

import { DatePickerSheet } from './DatePickerSheet';

export function IosDatePicker(props: CalendarDatePickerProps): ReactElement {
  const colors = useThemeColors();

  return (
    <DatePickerSheet
      {...props}
      renderCalendar={(date, onChange) => (
        <DateTimePicker
          mode="date"
          display="inline"
          accentColor={colors.actionText}
          value={parseCalendarDate(date)}
          maximumDate={props.maxDate ? parseCalendarDate(props.maxDate) : undefined}
          onValueChange={(_event, value) => onChange(getLocalDate(value))}
        />
      )}
    />
  );
}
