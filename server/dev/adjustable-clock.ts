import type { Clock } from "../src/clock.ts";

export interface AdjustableClock extends Clock {
  advance(minutes: number): void;
  setTime(instant: string): void;
}

/** Adds an adjustable offset to `baseClock`. */
export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(baseClock.now().getTime() + offsetMs),
    advance(minutes) {
      offsetMs += minutes * 60_000;
    },
    setTime(instant) {
      offsetMs = Date.parse(instant) - baseClock.now().getTime();
    },
  };
}
