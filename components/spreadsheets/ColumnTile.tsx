import { clsx } from 'clsx';
import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { getCellText } from '@/domain/spreadsheets/sheet';
import type { Column } from '@/domain/spreadsheets/table';
import { useDisclosure } from '@/hooks/useDisclosure';

import type { ImportField } from './ImportField';

const UNMAPPED = 'unmapped';
const MAX_NAME_LENGTH = 28;

interface ColumnTileProps<Field extends ImportField> {
  column: Column;
  fields: readonly Field[];
  selectedField: Field | null;
  onSelect: (field: Field | null) => void;
}

/** A column of the file over the field that it fills. A column without a name shows its first value. */
export function ColumnTile<Field extends ImportField>({
  column,
  fields,
  selectedField,
  onSelect,
}: ColumnTileProps<Field>): ReactElement {
  const { t } = useTranslation();
  const { isOpen, open, close } = useDisclosure();
  const name = truncate(column.name || getCellText(column.sampleCells[0]), { length: MAX_NAME_LENGTH, omission: '…' });

  const getLabel = (field: ImportField | null): string =>
    field ? t(`spreadsheets.fields.${field}`) : t('spreadsheets.review.unmapped');

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${name}, ${getLabel(selectedField)}`}
        onPress={open}
        className={clsx(
          'max-w-full grow rounded-input border py-1.5 pl-3 pr-2 active:opacity-70',
          selectedField ? 'border-divider bg-surface' : 'border-dashed border-inputBorder',
        )}
      >
        <AppText variant="caption" color="foregroundMuted" numberOfLines={1}>
          {name}
        </AppText>
        <View className="flex-row items-center justify-between gap-1">
          <AppText weight="semibold" color={selectedField ? 'foreground' : 'foregroundMuted'} className="shrink">
            {getLabel(selectedField)}
          </AppText>
          <Icon name="chevron-down" size={16} color="foregroundMuted" />
        </View>
      </Pressable>
      <OptionSheet<Field | typeof UNMAPPED>
        title={t('spreadsheets.review.columnQuestion', { name })}
        options={[...fields, null].map((field) => ({ value: field ?? UNMAPPED, label: getLabel(field) }))}
        selectedValue={selectedField ?? UNMAPPED}
        onSelect={(value) => onSelect(value === UNMAPPED ? null : value)}
        isOpen={isOpen}
        onClose={close}
      />
    </>
  );
}
