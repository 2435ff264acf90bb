// Finds Shearwater dive computers over Bluetooth and connects to one. Failures are DiveComputerError.
import type { ShearwaterSession } from '@/src/shearwater/session';

export interface DiscoveredDevice {
  id: string;
  name: string;
  /** Signal strength in dBm, which tells two computers of one model apart. */
  rssi: number | null;
}

export interface DiveComputer {
  /**
   * Asks for permission if needed, then reports advertisements, possibly several for a device.
   * Resolves after SCAN_DURATION_MS or when `signal` aborts.
   */
  scan(onDevice: (device: DiscoveredDevice) => void, signal: AbortSignal): Promise<void>;
  /** Connects and lists the dives. The session lasts until it is closed or `signal` aborts. */
  connect(deviceId: string, signal: AbortSignal): Promise<ShearwaterSession>;
}
