// The camera as a reader of QR codes. The torch needs the same permission.
import type { ComponentType } from 'react';

/** 'askable': a request shows the system's dialog. 'denied': only the system settings can grant it. */
export type CameraPermission = 'granted' | 'askable' | 'denied';

export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called many times a second while a code is in view. */
  onScan: (text: string) => void;
  onUnavailable: () => void;
}

export interface QrScanner {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent, and holds the camera until it unmounts. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
