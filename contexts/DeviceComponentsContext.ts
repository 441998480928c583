import { createContext } from 'react';

import type { DeviceComponents } from '@/device/DeviceComponents';

import { useRequiredContext } from './useRequiredContext';

export const DeviceComponentsContext = createContext<DeviceComponents | null>(null);

export function useDeviceComponents(): DeviceComponents {
  return useRequiredContext(DeviceComponentsContext, 'DeviceComponentsContext');
}
