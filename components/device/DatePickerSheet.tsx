import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { CalendarDatePickerProps } from '@/device/DeviceComponents';
import type { CalendarDate } from '@/domain/dates';

interface DatePickerSheetProps extends CalendarDatePickerProps {
  renderCalendar: (date: CalendarDate, onChange: (date: CalendarDate) => void) => ReactElement;
}

export function DatePickerSheet(props: DatePickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} title={props.title} onClose={props.onClose}>
      <DateSelection {...props} />
    </Sheet>
  );
}

function DateSelection({ initialDate, renderCalendar, onSelect, onClose }: DatePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [date, setDate] = useState(initialDate);

  function confirmDate(): void {
    onSelect(date);
    onClose();
  }

  return (
    <>
      <View className="items-center">{renderCalendar(date, setDate)}</View>
      <Button label={t('common.useDate')} onPress={confirmDate} />
    </>
  );
}
