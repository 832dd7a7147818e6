export type BrightnessAdapter = object;
