import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { CalendarDatePickerProps } from '@/device/DeviceComponents';
import { getLocalDate, parseCalendarDate } from '@/domain/dates';

/** Uses the imperative API, because the library's component reopens its dialog whenever a callback changes. */
export function AndroidDatePicker({ isOpen, initialDate, maxDate, onSelect, onClose }: CalendarDatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(initialDate),
      maximumDate: maxDate ? parseCalendarDate(maxDate) : undefined,
      onValueChange: (_event, date) => {
        onSelect(getLocalDate(date));
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    if (isOpen) {
      openDialog();
    }
  }, [isOpen]);

  return null;
}
