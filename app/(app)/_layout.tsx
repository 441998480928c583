import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useDraftRecovery } from '@/components/order-editor/useDraftRecovery';
import { useAutomaticDelay } from '@/components/orders/useAutomaticDelay';

export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  useAutomaticDelay();
  useDraftRecovery();

  // Modal routes are stack cards: on iOS, sheets, dialogs and toasts would render beneath a native modal.
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: route.name.startsWith('(modals)') ? 'slide_from_bottom' : 'default',
      })}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="(modals)/signature" options={{ gestureEnabled: false }} />
    </Stack>
  );
}
