// Stops the screen from locking.
export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Locks are independent. */
  acquireLock(): () => void;
}
