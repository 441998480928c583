import type { ReactElement } from 'react';

import { useDeviceComponents } from '@/contexts/DeviceComponentsContext';
import type { CalendarDate } from '@/domain/dates';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

import { SelectField } from './SelectField';

/** The width that a date and its icon need in a `FieldRow`. */
export const DATE_FIELD_MIN_WIDTH = 152;

interface DateFieldProps {
  label: string;
  date: CalendarDate | null;
  maxDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onClear?: () => void;
}

export function DateField({ label, date, maxDate, onChange, onClear }: DateFieldProps): ReactElement {
  const { CalendarDatePicker } = useDeviceComponents();
  const { formatDate } = useFormatter();
  const today = useToday();
  const picker = useDisclosure();

  return (
    <>
      <SelectField
        label={label}
        value={date && formatDate(date)}
        icon="calendar"
        onPress={picker.open}
        onClear={onClear}
      />
      <CalendarDatePicker
        isOpen={picker.isOpen}
        title={label}
        initialDate={date ?? today}
        maxDate={maxDate}
        onSelect={onChange}
        onClose={picker.close}
      />
    </>
  );
}
