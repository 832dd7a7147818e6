import type { FieldIssue } from "../http/errors.ts";
import { addCalendarDays } from "../common/time.ts";
import type { Competition } from "../competitions/schemas.ts";
import { getVenueDate } from "../http/format.ts";
import { resolveEventDay } from "./event-day.ts";
import type { ScheduleItemInput, ScheduleRecord } from "./schemas.ts";

const MAX_REHEARSAL_LEAD_DAYS = 30;

const REF_ID_MESSAGES: Record<ScheduleRecord["kind"], string> = {
  section: "Must be the id of a section of this competition",
  competitor:
    "Must be the id of an entry of this competition that is not waitlisted",
  rehearsal:
    "Must be null, or the id of a section or entry of this competition",
  break: "Must be null for a break",
};

/** Returns a function that gives stage names that differ only by case their first spelling. */
export function createStageNameResolver(
  knownNames: string[] = [],
): (name: string) => string {
  const spellings = new Map(
    knownNames.map((name) => [name.toLowerCase(), name]),
  );
  return (name) => {
    const spelling = spellings.get(name.toLowerCase()) ?? name;
    spellings.set(name.toLowerCase(), spelling);
    return spelling;
  };
}

/** Returns the record that `input` describes. `stored` is the record that it replaces, if any. */
export function buildRecord(
  competition: Competition,
  input: ScheduleItemInput &
    Pick<ScheduleRecord, "id" | "sectionId" | "entryId" | "order">,
  stored: ScheduleRecord | undefined,
): ScheduleRecord {
  const isPublished = competition.scheduleStatus === "published";
  const hasOwnTitle = input.kind !== "section" && input.entryId === null;
  return {
    ...input,
    competitionId: competition.id,
    title: hasOwnTitle ? input.title : null,
    eventDay: input.eventDay ?? getEventDay(competition, input, stored),
    originalStart:
      isPublished && stored ? stored.originalStart : input.currentStart,
    status: input.status ?? stored?.status ?? "scheduled",
  };
}

function getEventDay(
  { timeZone }: Competition,
  { currentStart }: ScheduleItemInput,
  stored: ScheduleRecord | undefined,
): string {
  if (currentStart === stored?.currentStart) return stored.eventDay;
  return resolveEventDay(currentStart, timeZone, stored?.eventDay);
}

export function findRecordIssues(
  competition: Competition,
  record: ScheduleRecord,
): FieldIssue[] {
  const issues = findDayIssues(competition, record);
  if (!hasValidReference(record)) {
    issues.push({ path: "refId", message: REF_ID_MESSAGES[record.kind] });
  } else if (record.refId === null && record.title === null) {
    issues.push({ path: "title", message: `A ${record.kind} needs a title` });
  }
  return issues;
}

function hasValidReference(record: ScheduleRecord): boolean {
  switch (record.kind) {
    case "section":
      return record.sectionId !== null && record.entryId === null;
    case "competitor":
      return record.entryId !== null;
    case "rehearsal":
      return record.refId === null || record.sectionId !== null;
    case "break":
      return record.refId === null;
  }
}

function findDayIssues(
  { startDate, endDate, timeZone }: Competition,
  { kind, eventDay, currentStart }: ScheduleRecord,
): FieldIssue[] {
  const venueDate = getVenueDate(currentStart, timeZone);
  if (eventDay !== venueDate && eventDay !== addCalendarDays(venueDate, -1)) {
    const message = `Must be ${venueDate} or the day before, received ${eventDay}`;
    return [{ path: "eventDay", message }];
  }
  const firstDate =
    kind === "rehearsal"
      ? addCalendarDays(startDate, -MAX_REHEARSAL_LEAD_DAYS)
      : startDate;
  if (eventDay >= firstDate && eventDay <= endDate) return [];
  const message = `Must fall between ${firstDate} and ${endDate} at the venue, received ${eventDay}`;
  return [{ path: "currentStart", message }];
}

export function areRecordsEqual(
  first: ScheduleRecord,
  second: ScheduleRecord,
): boolean {
  const fields = Object.keys(first) as (keyof ScheduleRecord)[];
  return fields.every((field) => first[field] === second[field]);
}
