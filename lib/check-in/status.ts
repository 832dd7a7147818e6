import type { Schemas } from "@/lib/api/types";
import { useNow } from "@/lib/clock";
import { formatClockTime, formatDateTime, getDateInZone } from "@/lib/time";
import { useCheckInWindows } from "./queries";

const STATUS_INTERVAL_MS = 5000;

/** `time` is in venue time, with the date unless it is today. */
type CheckInStatus =
  | { state: "checked_in"; time: string }
  | { state: "open" }
  | { state: "upcoming"; time: string };

/** Null when the entry has no window ahead, as before the schedule is published. */
export function useCheckInStatus({
  id,
  checkedInAt,
  competition: { timeZone },
}: Schemas["Entry"]): CheckInStatus | null {
  const now = useNow(STATUS_INTERVAL_MS);
  const checkInWindow = useCheckInWindows().data?.find(
    ({ entryId, closesAt }) => entryId === id && now < Date.parse(closesAt),
  );

  function formatInstant(instant: string): string {
    const isToday =
      getDateInZone(instant, timeZone) === getDateInZone(now, timeZone);
    return isToday
      ? formatClockTime(instant, timeZone)
      : formatDateTime(instant, timeZone, "EEE d MMM");
  }

  if (checkedInAt)
    return { state: "checked_in", time: formatInstant(checkedInAt) };
  if (!checkInWindow) return null;
  if (Date.parse(checkInWindow.opensAt) <= now) return { state: "open" };
  return { state: "upcoming", time: formatInstant(checkInWindow.opensAt) };
}
