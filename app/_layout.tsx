import { Stack } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, use } from 'react';

import { OverlayProviders } from '@/components/shell/OverlayProviders';
import { StartupGate } from '@/components/shell/StartupGate';
import { StoreProvider } from '@/components/shell/StoreProvider';
import { ThemeRoot } from '@/components/shell/ThemeRoot';
import { ActiveBusinessContext } from '@/contexts/ActiveBusinessContext';

export { RootErrorBoundary as ErrorBoundary } from '@/components/shell/RootErrorBoundary';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <ThemeRoot>
      <StoreProvider>
        <StartupGate>
          <OverlayProviders>
            <RootStack />
          </OverlayProviders>
        </StartupGate>
      </StoreProvider>
    </ThemeRoot>
  );
}

function RootStack(): ReactElement {
  const hasBusiness = use(ActiveBusinessContext) !== null;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasBusiness}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={!hasBusiness}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Screen name="restore" />
    </Stack>
  );
}
