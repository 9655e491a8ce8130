import { createContext, type PropsWithChildren, use } from 'react';
import type { Device } from './device.types.ts';

const DeviceContext = createContext<Device | null>(null);

/** Goes inside the theme and the safe area, which the device's overlay uses. */
export function DeviceProvider({ device, children }: PropsWithChildren<{ device: Device }>) {
  return (
    <DeviceContext value={device}>
      {children}
      <device.Overlay />
    </DeviceContext>
  );
}

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice() needs a DeviceProvider above it.');
  return device;
}
