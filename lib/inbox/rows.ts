import { differenceInCalendarDays, format, isSameYear } from "date-fns";
import type { Schemas } from "@/lib/api/types";
import { formatClockTime } from "@/lib/time";

const DAYS_PER_WEEK = 7;

export type InboxRow =
  | { kind: "heading"; id: string; title: string }
  | {
      kind: "message";
      id: string;
      message: Schemas["Message"];
      sentLabel: string;
      isFirst: boolean;
      isLast: boolean;
    };

function getGroupTitle(sentAt: string, now: number): string {
  const ageInDays = differenceInCalendarDays(now, sentAt);
  if (ageInDays <= 0) return "Today";
  return ageInDays === 1 ? "Yesterday" : "Earlier";
}

/** In the device's zone, because it says when the user received the message. */
function formatSentAt(sentAt: string, now: number): string {
  const ageInDays = differenceInCalendarDays(now, sentAt);
  if (ageInDays <= 1) return formatClockTime(sentAt);
  if (ageInDays < DAYS_PER_WEEK) return format(sentAt, "EEE");
  return format(sentAt, isSameYear(now, sentAt) ? "d MMM" : "d MMM yyyy");
}

/** `messages` is newest first. */
export function buildInboxRows(
  messages: Schemas["Message"][],
  now: number,
): InboxRow[] {
  const titles = messages.map((message) => getGroupTitle(message.sentAt, now));
  return messages.flatMap((message, index): InboxRow[] => {
    const title = getGroupTitle(message.sentAt, now);
    const row: InboxRow = {
      kind: "message",
      id: message.id,
      message,
      sentLabel: formatSentAt(message.sentAt, now),
      isFirst: title !== titles[index - 1],
      isLast: title !== titles[index + 1],
    };
    return row.isFirst
      ? [{ kind: "heading", id: `heading:${message.id}`, title }, row]
      : [row];
  });
}
