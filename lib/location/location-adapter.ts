import type { Coordinates } from "./distance";

/** `unavailable` means permitted, but with no fix: location is switched off, or it timed out. */
export type PositionResult =
  | { status: "found"; coordinates: Coordinates }
  | { status: "denied" | "unavailable" };

export interface LocationAdapter {
  /** Shows system prompts only when `canPrompt` is true. Never rejects. */
  getPosition(options: { canPrompt: boolean }): Promise<PositionResult>;
}
