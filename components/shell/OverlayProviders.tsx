import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ConfirmationProvider } from '@/components/ui/ConfirmationProvider';
import { ToastProvider } from '@/components/ui/ToastProvider';

/** An outer provider draws above an inner one: toasts, then dialogs, then action menus, then sheets. */
export function OverlayProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ToastProvider>
          <ConfirmationProvider>
            <ActionSheetProvider>
              <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
            </ActionSheetProvider>
          </ConfirmationProvider>
        </ToastProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
