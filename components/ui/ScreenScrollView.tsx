import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/designTokens';

import { KeyboardScrollView } from './KeyboardScrollView';

const CONTENT_CONTAINER_STYLE = { flexGrow: 1 };

interface ScreenScrollViewProps {
  paddingBottom?: number;
  children: ReactNode;
}

/** The scrolling content of a screen, with the screen margins and the gap between cards. */
export function ScreenScrollView({ paddingBottom = SCREEN_MARGIN, children }: ScreenScrollViewProps): ReactElement {
  return (
    <KeyboardScrollView contentContainerStyle={CONTENT_CONTAINER_STYLE}>
      <View className="grow gap-3 px-5 pt-4" style={{ paddingBottom }}>
        {children}
      </View>
    </KeyboardScrollView>
  );
}
