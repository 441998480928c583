import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionRow } from '@/components/ui/OptionRow';
import { DATE_FORMATS, type DateFormat, formatDate } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';

interface DateFormatRowProps {
  dateFormat: DateFormat;
  onChange: (dateFormat: DateFormat) => void;
}

export function DateFormatRow({ dateFormat, onChange }: DateFormatRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const options = DATE_FORMATS.map((value) => ({
    value,
    label: formatDate(today, value),
    description: t(`business.formats.${value}`),
  }));

  return (
    <OptionRow
      icon="calendar"
      title={t('business.formats.dateFormat')}
      options={options}
      selectedValue={dateFormat}
      onSelect={onChange}
    />
  );
}
