import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/designTokens';

import { AppText } from './AppText';
import { SheetModal, type SheetStateProps } from './SheetModal';

interface SheetProps extends SheetStateProps {
  title?: string;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. `children` are mounted only while it is open. */
export function Sheet({ isOpen, onClose, title, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <SheetModal isOpen={isOpen} onClose={onClose} size="content">
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          onAccessibilityEscape={onClose}
          className="gap-3 px-5 pt-1"
          style={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
        >
          {title ? (
            <AppText role="heading" variant="title">
              {title}
            </AppText>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}
