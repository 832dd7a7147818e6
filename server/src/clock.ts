export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/**
 * Returns the clock's time plus `offsetMinutes` as an ISO 8601 UTC string.
 * Instants are stored in this fixed-width form, so text order is time order.
 */
export function getInstant(clock: Clock, offsetMinutes = 0): string {
  return new Date(clock.now().getTime() + offsetMinutes * 60_000).toISOString();
}
