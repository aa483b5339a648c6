import { createContext, use } from 'react';

import type { DeviceServices } from '@/services/device/deviceServices';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const deviceServices = use(DeviceServicesContext);
  if (!deviceServices) throw new Error('useDeviceServices was called outside DeviceServicesContext.');
  return deviceServices;
}
