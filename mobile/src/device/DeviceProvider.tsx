import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import type { Device } from './device';

const DeviceContext = createContext<Device | null>(null);

interface Props {
  device: Device;
  children: ReactNode;
}

export function DeviceProvider({ device, children }: Props): ReactElement {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice needs a DeviceProvider above it.');
  return device;
}
