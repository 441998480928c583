import type { ReactElement } from 'react';

import { DatePickerSheet } from '@/components/device/DatePickerSheet';
import type { CalendarDatePickerProps } from '@/device/DeviceComponents';

const INPUT_STYLE = { padding: 12, border: '1px solid gray', borderRadius: 12, fontSize: 18 };

export function BrowserDatePicker(props: CalendarDatePickerProps): ReactElement {
  return (
    <DatePickerSheet
      {...props}
      renderCalendar={(date, onChange) => (
        <input
          type="date"
          aria-label="Date"
          required
          defaultValue={date}
          min="1900-01-01"
          max={props.maxDate ?? '2100-12-31'}
          onChange={({ target }) => target.validity.valid && onChange(target.value)}
          style={INPUT_STYLE}
        />
      )}
    />
  );
}
