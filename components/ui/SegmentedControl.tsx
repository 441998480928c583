import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { CARD_SHADOW, MAX_COMPACT_FONT_SCALE } from '@/constants/designTokens';
import { useThemeColors } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import type { OptionGroupProps } from './Option';

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: OptionGroupProps<Value>): ReactElement {
  const colors = useThemeColors();
  const selectedStyle = { ...CARD_SHADOW, backgroundColor: colors.surface };

  return (
    <View role="tablist" className="flex-row rounded-full bg-track">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            className="flex-1 p-1 active:opacity-70"
          >
            <View
              className="min-h-9 grow items-center justify-center rounded-full px-2"
              style={isSelected ? selectedStyle : undefined}
            >
              <AppText
                weight="semibold"
                color={isSelected ? 'foreground' : 'foregroundMuted'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                className="text-center"
              >
                {label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
