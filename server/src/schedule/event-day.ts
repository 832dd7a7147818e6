import { addSeconds } from "../common/time.ts";
import { getVenueDate } from "../http/format.ts";

/** An item that slips to before 05:00 still belongs to the evening on which it was scheduled. */
const OVERNIGHT_SECONDS = 5 * 60 * 60;

export function resolveEventDay(
  start: string,
  timeZone: string,
  storedEventDay: string | undefined,
): string {
  const eveningDate = getVenueDate(
    addSeconds(start, -OVERNIGHT_SECONDS),
    timeZone,
  );
  return eveningDate === storedEventDay
    ? storedEventDay
    : getVenueDate(start, timeZone);
}
