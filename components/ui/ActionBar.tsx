import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';

const VERTICAL_PADDING = 12;

interface ActionBarProps {
  summary?: ReactNode;
  /** Buttons with the `grow` class. They stack when their labels do not fit side by side. */
  children: ReactNode;
}

/** The bar at the bottom of a screen. It stays above the keyboard. */
export function ActionBar({ summary, children }: ActionBarProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        className="gap-2 border-t border-divider bg-surface px-5"
        style={{ paddingTop: VERTICAL_PADDING, paddingBottom: insets.bottom + VERTICAL_PADDING }}
      >
        {summary}
        <View className="flex-row flex-wrap gap-3">{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

export function ActionBarSummary({ label, amount }: { label: string; amount: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText color="foregroundMuted">{label}</AppText>
      <AppText variant="title" className="ml-auto shrink">
        {amount}
      </AppText>
    </View>
  );
}
