import type { Schemas } from "@/lib/api/types";
import type { Tone } from "@/lib/theme";
import {
  countDaysUntil,
  formatDate,
  formatDateTime,
  getDateInZone,
} from "@/lib/time";

type Summary = Schemas["CompetitionSummary"];

const MAX_REFETCH_DELAY_MS = 60 * 60_000;
const OVERDUE_REFETCH_DELAY_MS = 5000;
/** The clock's offset from the server is known only to about a second. */
const REFETCH_MARGIN_MS = 1000;

/** The server decides each entry window, so the app asks again when the next one changes. */
export function getRefetchDelay(
  competitions: Pick<Summary, "entryWindowChangesAt">[],
  now: number,
): number {
  let nextChange: string | null = null;
  for (const { entryWindowChangesAt: change } of competitions) {
    if (change && (nextChange === null || change < nextChange))
      nextChange = change;
  }
  if (nextChange === null) return MAX_REFETCH_DELAY_MS;
  const delay = Date.parse(nextChange) + REFETCH_MARGIN_MS - now;
  return delay > 0
    ? Math.min(delay, MAX_REFETCH_DELAY_MS)
    : OVERDUE_REFETCH_DELAY_MS;
}

export function hasFinished(
  { endsAt }: Pick<Summary, "endsAt">,
  now: number,
): boolean {
  return Date.parse(endsAt) <= now;
}

/** True for a cached copy whose window has changed since it was fetched. */
function isWindowOutdated(
  { entryWindowChangesAt }: Summary,
  now: number,
): boolean {
  return (
    entryWindowChangesAt !== null && Date.parse(entryWindowChangesAt) <= now
  );
}

export function getCompetitionBadge(
  competition: Summary,
  now: number,
): { label: string; tone: Tone } | null {
  if (hasFinished(competition, now)) {
    return competition.resultsReleasedAt
      ? { label: "Results out", tone: "accent" }
      : { label: "Finished", tone: "neutral" };
  }
  if (isWindowOutdated(competition, now)) return null;
  switch (competition.entryWindowState) {
    case "not_open":
      return {
        label: `Opens ${formatDate(getDateInZone(competition.entriesOpenAt, competition.timeZone))}`,
        tone: "accent",
      };
    case "open":
      return { label: "Entries open", tone: "success" };
    case "late":
      return { label: "Late entries", tone: "warning" };
    case "closed":
      return Date.parse(competition.startsAt) <= now
        ? { label: "On now", tone: "solid" }
        : { label: "Entries closed", tone: "neutral" };
  }
}

export function describeEntryWindow(
  competition: Summary,
  now: number,
): { title: string; detail: string; tone: Tone } {
  const { entriesOpenAt, entriesCloseAt, lateCloseAt, timeZone } = competition;
  const formatInstant = (instant: string): string =>
    formatDateTime(instant, timeZone);
  const formatRelativeDay = (instant: string): string =>
    formatDayCount(
      countDaysUntil(getDateInZone(instant, timeZone), now, timeZone),
    );
  const lateLine = lateCloseAt
    ? `\nLate entries to ${formatInstant(lateCloseAt)}`
    : "";
  const dates = `${formatInstant(entriesOpenAt)} to ${formatInstant(entriesCloseAt)}${lateLine}`;

  if (isWindowOutdated(competition, now))
    return { title: "Entry dates", detail: dates, tone: "neutral" };
  switch (competition.entryWindowState) {
    case "not_open":
      return {
        title: `Entries open ${formatRelativeDay(entriesOpenAt)}`,
        detail: dates,
        tone: "accent",
      };
    case "open":
      return {
        title: `Entries close ${formatRelativeDay(entriesCloseAt)}`,
        detail: formatInstant(entriesCloseAt) + lateLine,
        tone: "success",
      };
    case "late":
      return {
        title: `Late entries close ${formatRelativeDay(lateCloseAt ?? entriesCloseAt)}`,
        detail: `${formatInstant(lateCloseAt ?? entriesCloseAt)}\nYou need a late entry code from the host`,
        tone: "warning",
      };
    case "closed":
      return {
        title: "Entries have closed",
        detail: formatInstant(lateCloseAt ?? entriesCloseAt),
        tone: "neutral",
      };
  }
}

function formatDayCount(dayCount: number): string {
  if (dayCount === 0) return "today";
  return dayCount === 1 ? "tomorrow" : `in ${dayCount} days`;
}
