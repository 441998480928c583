import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { IconName } from '@/constants/iconName';

import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SelectFieldProps {
  label: string;
  value: string | null;
  onPress: () => void;
  /** Shows a clear button instead of the icon while the field has a value. */
  onClear?: () => void;
  icon?: IconName;
}

export function SelectField({ label, value, onPress, onClear, icon = 'chevron-down' }: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const displayedValue = value ?? t('common.notSet');
  const isClearable = onClear !== undefined && value !== null;

  return (
    <FieldFrame label={label}>
      <Pressable
        role="button"
        aria-label={`${label}, ${displayedValue}`}
        onPress={onPress}
        className={clsx(
          'min-h-[46px] flex-1 flex-row items-center gap-1 pl-3 active:opacity-60',
          !isClearable && 'pr-3',
        )}
      >
        <AppText variant="label" weight="medium" color={value ? 'foreground' : 'foregroundMuted'} className="flex-1">
          {displayedValue}
        </AppText>
        {!isClearable && <Icon name={icon} size={18} color="foregroundMuted" />}
      </Pressable>
      {isClearable && <IconButton icon="x" size={18} label={t('common.clearField', { label })} onPress={onClear} />}
    </FieldFrame>
  );
}
