import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { DATE_FORMATS, type DateFormat, formatDate } from '@/domain/dates';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useToday';

interface DateFormatRowProps {
  dateFormat: DateFormat;
  onChange: (dateFormat: DateFormat) => void;
}

export function DateFormatRow({ dateFormat, onChange }: DateFormatRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const sheet = useDisclosure();
  const title = t('business.formats.dateFormat');
  const options = DATE_FORMATS.map((value) => ({
    value,
    label: formatDate(today, value),
    description: t(`business.formats.${value}`),
  }));

  return (
    <>
      <ListRow icon="calendar" title={title} value={formatDate(today, dateFormat)} onPress={sheet.open} />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={title}
        options={options}
        selectedValue={dateFormat}
        onSelect={onChange}
      />
    </>
  );
}
