import { clsx } from 'clsx';
import { type ReactElement, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from './AppText';
import type { OptionGroupProps } from './Option';

/** A row of chips that scrolls across the screen margins. A pressed chip scrolls toward the center. */
export function ChipGroup<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: OptionGroupProps<Value, { badge?: string }>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportWidthRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  function selectChip(value: Value, centerX: number): void {
    scrollViewRef.current?.scrollTo({ x: centerX - viewportWidthRef.current / 2, animated: !isMotionReduced });
    onSelect(value);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={({ nativeEvent: { layout } }) => {
        viewportWidthRef.current = layout.width;
      }}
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
          onPress={(centerX) => selectChip(value, centerX)}
        />
      ))}
    </ScrollView>
  );
}

interface ChipProps {
  label: string;
  badge?: string;
  isSelected: boolean;
  /** `centerX` is the position of the chip's center in its row. */
  onPress: (centerX: number) => void;
}

function Chip({ label, badge, isSelected, onPress }: ChipProps): ReactElement {
  const centerXRef = useRef(0);
  const textColor = isSelected ? 'onAccent' : 'foregroundMuted';

  return (
    <Pressable
      role="radio"
      aria-label={badge ? `${label}, ${badge}` : label}
      aria-checked={isSelected}
      onLayout={({ nativeEvent: { layout } }) => {
        centerXRef.current = layout.x + layout.width / 2;
      }}
      onPress={() => onPress(centerXRef.current)}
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
