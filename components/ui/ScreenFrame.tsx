import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenFrameProps {
  appBar: ReactNode;
  children: ReactNode;
}

/** The amber app bar over the cream content area. */
export function ScreenFrame({ appBar, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-appBar" style={{ paddingTop: insets.top }}>
      <View className="min-h-16 justify-center pb-1">{appBar}</View>
      <View className="flex-1 overflow-hidden rounded-t-sheet bg-background">{children}</View>
    </View>
  );
}
