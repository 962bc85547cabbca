import { createContext } from 'react';
import { useStore } from 'zustand';

import type { DeviceState, DeviceStore } from '@/state/session/deviceStore';

import { useRequiredContext } from './useRequiredContext';

export const DeviceStoreContext = createContext<DeviceStore | null>(null);

export function useDeviceStore(): DeviceStore {
  return useRequiredContext(DeviceStoreContext, 'DeviceStoreContext');
}

export function useDeviceState<Key extends keyof DeviceState>(key: Key): DeviceState[Key] {
  return useStore(useDeviceStore(), (state) => state[key]);
}
