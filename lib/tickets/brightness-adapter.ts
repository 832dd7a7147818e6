/** Calls take effect in the order in which they are made, and repeating one is harmless. */
export interface BrightnessAdapter {
  setMaximum(): Promise<void>;
  /** Returns the screen to what it was before `setMaximum`. */
  restore(): Promise<void>;
}
