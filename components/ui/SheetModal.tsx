import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  type BottomSheetModalProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';

export const COMPACT_SHEET_HEIGHT = 270;
const TOP_MARGIN = 8;

const SIZE_PROPS = {
  /** As tall as its content. */
  content: { backdropComponent: SheetBackdrop },
  /** For a long list with a search field. */
  full: {
    backdropComponent: SheetBackdrop,
    enableDynamicSizing: false,
    snapPoints: ['100%'],
    keyboardBehavior: 'extend',
  },
  /** For a list that leaves the screen behind it visible and usable. */
  compact: { enableDynamicSizing: false, snapPoints: [COMPACT_SHEET_HEIGHT] },
} satisfies Record<string, Partial<BottomSheetModalProps>>;

export interface SheetStateProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetModalProps extends SheetStateProps {
  size: keyof typeof SIZE_PROPS;
  children: ReactNode;
}

/** The presentation that every bottom sheet shares. It hides while another screen covers its own. */
export function SheetModal({ isOpen, onClose, size, children }: SheetModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isVisible = useIsFocused() && isOpen;
  const modalRef = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not presented would block its next presentation.
  const isPresentedRef = useRef(false);

  useAndroidBack(isVisible, onClose);

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isVisible;
  }, [isVisible]);

  function handleDismiss(): void {
    const isDismissedByUser = isPresentedRef.current;
    isPresentedRef.current = false;
    if (isDismissedByUser) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      topInset={insets.top + TOP_MARGIN}
      {...SIZE_PROPS[size]}
      keyboardBlurBehavior="restore"
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // By default the sheet is one accessibility element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {children}
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.closeSheet')}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="pointer-events-none rounded-t-sheet border border-divider bg-background" style={style} />;
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-1 w-10 rounded-full bg-inputBorder" />
    </View>
  );
}
