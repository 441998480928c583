import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FONT_FAMILIES } from '@/constants/designTokens';

import { BaseTextInput } from './BaseTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const INPUT_STYLE = {
  flex: 1,
  minHeight: 46,
  paddingHorizontal: 10,
  paddingVertical: 0,
  fontFamily: FONT_FAMILIES.regular,
};

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  className?: string;
}

export function SearchField({ placeholder, value, onChangeText, className }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className={clsx('flex-row items-center rounded-full border border-divider bg-surface pl-4', className)}>
      <Icon name="search" size={18} color="foregroundMuted" />
      <BaseTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={INPUT_STYLE}
      />
      {value !== '' && (
        <IconButton icon="x" size={18} label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
