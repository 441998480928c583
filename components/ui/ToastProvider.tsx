import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDependencies } from '@/contexts/DependenciesContext';
import { ToastContext } from '@/contexts/ToastContext';

import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 2500;

/** Shows toasts over the app bar, where neither the keyboard nor a sheet covers them. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { haptics } = useDependencies();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback(
    (message: string) => {
      setToast({ message });
      haptics.playSuccess();
      AccessibilityInfo.announceForAccessibility(message);
    },
    [haptics],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <View className="pointer-events-none absolute inset-x-5 items-center" style={{ top: insets.top + 8 }}>
        {toast && (
          <Animated.View entering={FadeInUp.duration(200)} exiting={FadeOut.duration(150)} style={{ maxWidth: '100%' }}>
            <View
              role="status"
              className="flex-row items-center gap-2 rounded-sheet border border-dialogBorder bg-dialog px-4 py-2.5"
            >
              <Icon name="check-circle" size={18} color="accent" />
              <AppText weight="semibold" color="onDialog" className="shrink">
                {toast.message}
              </AppText>
            </View>
          </Animated.View>
        )}
      </View>
    </ToastContext>
  );
}
