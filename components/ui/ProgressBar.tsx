import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Decorative: show the same figure as text beside it. `fraction` is clamped to the range 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;

  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-track">
      <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
