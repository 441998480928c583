import type { ReactElement } from 'react';

import type { IconName } from '@/constants/iconName';

import { ListGroup } from './ListGroup';
import type { OptionGroupProps } from './Option';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';
import type { SheetStateProps } from './SheetModal';

interface OptionSheetProps<Value extends string>
  extends SheetStateProps, OptionGroupProps<Value, { description?: string; icon?: IconName }> {
  title: string;
}

/** A sheet that closes when one of its options is selected. It calls `onSelect` only for a change. */
export function OptionSheet<Value extends string>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(value: Value): void {
    sheetProps.onClose();
    if (value !== selectedValue) {
      onSelect(value);
    }
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map(({ value, label, description, icon }) => (
          <RadioRow
            key={value}
            icon={icon}
            title={label}
            subtitle={description}
            isChecked={value === selectedValue}
            onPress={() => selectOption(value)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
