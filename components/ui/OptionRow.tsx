import type { ReactElement } from 'react';

import type { IconName } from '@/constants/iconName';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ListRow } from './ListRow';
import type { OptionGroupProps } from './Option';
import { OptionSheet } from './OptionSheet';

interface OptionRowProps<Value extends string> extends OptionGroupProps<Value, { description?: string }> {
  title: string;
  /** The title of the sheet, when it differs from the row's. */
  question?: string;
  icon?: IconName;
}

/** A row that shows the selected option and opens a sheet with all of them. */
export function OptionRow<Value extends string>({
  title,
  question = title,
  icon,
  ...optionProps
}: OptionRowProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const selectedOption = optionProps.options.find(({ value }) => value === optionProps.selectedValue);

  return (
    <>
      <ListRow icon={icon} title={title} value={selectedOption?.label} onPress={sheet.open} />
      <OptionSheet {...optionProps} title={question} isOpen={sheet.isOpen} onClose={sheet.close} />
    </>
  );
}
