import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import type { OptionGroupProps } from './Option';

/** A row of chips that scrolls across the screen margins. */
export function ChipGroup<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: OptionGroupProps<Value, { badge?: string }>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="gap-1.5 px-5"
    >
      {options.map(({ value, label, badge }) => (
        <Chip
          key={value}
          label={label}
          badge={badge}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
        />
      ))}
    </ScrollView>
  );
}

interface ChipProps {
  label: string;
  badge?: string;
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ label, badge, isSelected, onPress }: ChipProps): ReactElement {
  const textColor = isSelected ? 'onAccent' : 'foregroundMuted';

  return (
    <Pressable
      role="radio"
      aria-label={badge ? `${label}, ${badge}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      className="py-[3px] active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-[38px] flex-row items-center gap-1.5 rounded-full border px-3',
          isSelected ? 'border-accent bg-accent' : 'border-divider bg-surface',
        )}
      >
        <AppText weight="semibold" color={textColor}>
          {label}
        </AppText>
        {badge ? (
          <View
            className={clsx(
              'min-w-5 items-center rounded-full px-1.5 py-px',
              isSelected ? 'bg-onAccentOverlay' : 'bg-track',
            )}
          >
            <AppText variant="micro" weight="bold" color={textColor}>
              {badge}
            </AppText>
          </View>
        ) : null}
      </View>
    </Pressable>
  );
}
