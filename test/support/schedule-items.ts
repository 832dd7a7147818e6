import type { Schemas } from "@/lib/api/types";
import type { ScheduleItem } from "@/lib/schedule/items";

export const VENUE_TIME_ZONE = "Pacific/Auckland";

/** The instant of an Auckland clock time in July; Saturday 10 July 2027 by default. */
export function getVenueInstant(time: string, date = "2027-07-10") {
  return new Date(`${date}T${time}+12:00`).toISOString();
}

export function getVenueTimestamp(time: string, date?: string) {
  return Date.parse(getVenueInstant(time, date));
}

/** A three-minute solo whose item, entry and competitor ids all derive from `id`. */
export function buildItem(
  id: string,
  time: string,
  overrides: Partial<ScheduleItem> = {},
): ScheduleItem {
  return {
    id,
    competitionId: "harbour",
    kind: "competitor",
    refId: `entry-${id}`,
    entryId: `entry-${id}`,
    sectionId: "lyrical",
    sectionNumber: "14",
    sectionName: "Lyrical Solo",
    title: null,
    competitors: [{ id: `competitor-${id}`, name: id }],
    competitorNumber: null,
    stageName: "Main stage",
    eventDay: "2027-07-10",
    originalStart: getVenueInstant(time),
    currentStart: getVenueInstant(time),
    durationSeconds: 180,
    status: "scheduled",
    order: 1,
    ...overrides,
  };
}

export function buildHeading(
  id: string,
  time: string,
  overrides: Partial<ScheduleItem> = {},
) {
  return buildItem(id, time, {
    kind: "section",
    entryId: null,
    competitors: [],
    durationSeconds: null,
    ...overrides,
  });
}

export function buildBreak(
  id: string,
  time: string,
  overrides: Partial<ScheduleItem> = {},
) {
  const noSection = { sectionId: null, sectionNumber: null, sectionName: null };
  return buildHeading(id, time, {
    kind: "break",
    title: id,
    ...noSection,
    ...overrides,
  });
}

/** The paid entry behind `buildItem(itemId)`, with only the fields that schedules read. */
export function buildItemEntry(
  itemId: string,
  performerNames = ["Mia Tane"],
  overrides: Partial<Schemas["Entry"]> = {},
) {
  const performers = performerNames.map((name) => ({ id: name, name }));
  return {
    id: `entry-${itemId}`,
    status: "paid",
    sectionId: "lyrical",
    section: { timeLimitSeconds: null },
    profiles: performers,
    performers,
    performerIds: performerNames,
    ...overrides,
  } as Schemas["Entry"];
}
