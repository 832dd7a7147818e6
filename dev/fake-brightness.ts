import type { BrightnessAdapter } from "@/lib/tickets/brightness-adapter";

const USER_LEVEL = 0.4;

/** `level` is what a phone's screen would show, from 0 to 1. */
export function createFakeBrightness(): BrightnessAdapter & { level: number } {
  const brightness = {
    level: USER_LEVEL,
    async setMaximum() {
      brightness.level = 1;
    },
    async restore() {
      brightness.level = USER_LEVEL;
    },
  };
  return brightness;
}
