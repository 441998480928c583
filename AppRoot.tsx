import './global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { DependenciesContext } from '@/contexts/DependenciesContext';
import { DeviceComponentsContext } from '@/contexts/DeviceComponentsContext';
import type { DeviceComponents } from '@/device/DeviceComponents';
import type { AppDependencies } from '@/services/AppDependencies';

const routeContext = require.context('./app');

interface AppRootProps {
  dependencies: AppDependencies;
  deviceComponents: DeviceComponents;
}

export function AppRoot({ dependencies, deviceComponents }: AppRootProps): ReactElement {
  return (
    <DependenciesContext value={dependencies}>
      <DeviceComponentsContext value={deviceComponents}>
        <ExpoRoot context={routeContext} />
      </DeviceComponentsContext>
    </DependenciesContext>
  );
}
