// The phone's position and the permission to read it.
import type { PositionFix } from '@/src/location/positionFix';

/** After 'denied' the system asks again; after 'blocked' only its settings can grant access. */
export type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'blocked' | 'servicesOff';

export interface LocationService {
  /** Never shows a dialog. */
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Opens the system settings as close as possible to the phone-wide location switch. */
  openServiceSettings(): Promise<void>;
  /** Reports the last known fix, then live ones. Resolves to the function that stops it. */
  watchPosition(onFix: (fix: PositionFix) => void): Promise<() => void>;
}
