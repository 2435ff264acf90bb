// The camera's torch. Both systems put it behind the camera permission.
import type { ComponentType } from 'react';

export interface TorchLightProps {
  isOn: boolean;
}

export interface Torch {
  isAvailable(): boolean;
  /** Shows the system prompt if the user has not yet answered it. Resolves to true if granted. */
  requestPermission(): Promise<boolean>;
  /** An invisible view that holds the camera while it is mounted. It needs the permission. */
  Light: ComponentType<TorchLightProps>;
}
