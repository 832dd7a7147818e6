import { groupBy } from "../common/group-by.ts";
import { joinParts } from "../common/text.ts";
import type { Competition } from "../competitions/schemas.ts";
import {
  formatDate,
  formatVenueDateTime,
  formatVenueTime,
} from "../http/format.ts";
import type {
  PdfBlock,
  PdfCell,
  PdfColumn,
  PdfContent,
  PdfRow,
} from "../pdf/content.ts";
import { getPageSize } from "../pdf/render.ts";
import type { OwnItem } from "./entrant-repository.ts";
import { getPublicLabel, getSectionLabel } from "./labels.ts";
import type { ScheduleItem } from "./schemas.ts";

const TIME_COLUMNS: PdfColumn[] = [
  { label: "Time", width: 70 },
  { label: "No.", width: 45 },
];

export function buildFullScheduleContent(
  competition: Competition,
  items: ScheduleItem[],
  now: string,
): PdfContent {
  const stageDays = groupBy(
    items,
    (item) => `${item.eventDay}\n${item.stageName}`,
  );
  const blocks = [...stageDays].flatMap(([key, stageItems]): PdfBlock[] => {
    const [eventDay = "", ...stageName] = key.split("\n");
    return [
      { kind: "heading", text: formatDate(eventDay), aside: stageName.join() },
      {
        kind: "table",
        columns: [...TIME_COLUMNS, { label: "Performer" }, { label: "Title" }],
        rows: buildStageRows(stageItems, competition.timeZone),
      },
    ];
  });
  return buildContent(competition, "Schedule", blocks, now);
}

export function buildOwnScheduleContent(
  competition: Competition,
  items: OwnItem[],
  now: string,
): PdfContent {
  const days = groupBy(items, (item) => item.eventDay);
  const blocks = [...days].flatMap(([eventDay, dayItems]): PdfBlock[] => [
    { kind: "heading", text: formatDate(eventDay) },
    {
      kind: "table",
      columns: [
        ...TIME_COLUMNS,
        { label: "Performer" },
        { label: "Section" },
        { label: "Stage", width: 90 },
      ],
      rows: dayItems.map(buildOwnRow),
    },
  ]);
  if (blocks.length === 0) {
    const text = "None of your entries is in the schedule yet.";
    blocks.push({ kind: "paragraph", text });
  }
  return buildContent(competition, "My schedule", blocks, now);
}

function buildContent(
  competition: Competition,
  title: string,
  blocks: PdfBlock[],
  now: string,
): PdfContent {
  const { timeZone } = competition;
  const facts = [
    { label: "Venue", value: competition.venueName },
    { label: "Times in", value: competition.timeZoneLabel },
    { label: "Updated", value: formatVenueDateTime(now, timeZone) },
  ];
  return {
    title,
    subtitle: competition.name,
    footer: "Times can change on the day. Sidestage shows the live schedule.",
    pageSize: getPageSize(competition.country),
    blocks: [{ kind: "facts", facts }, ...blocks],
  };
}

function buildStageRows(items: ScheduleItem[], timeZone: string): PdfRow[] {
  const rows: PdfRow[] = [];
  let openSectionId: string | null = null;
  for (const item of items) {
    const isInSection = item.kind === "section" || item.kind === "competitor";
    if (isInSection && item.sectionId !== openSectionId) {
      rows.push({
        group: getSectionLabel(item),
        aside:
          item.kind === "section" && item.status === "cancelled"
            ? "Scratched"
            : formatVenueTime(item.currentStart, timeZone),
      });
    }
    openSectionId = isInSection ? item.sectionId : null;
    if (item.kind !== "section") rows.push(buildPublicRow(item, timeZone));
  }
  return rows;
}

function buildPublicRow(item: ScheduleItem, timeZone: string): PdfRow {
  const descriptions = {
    section: "",
    competitor: item.title ?? "",
    break: "Break",
    rehearsal: joinParts(["Rehearsal", item.entryId && item.title]),
  };
  return [
    buildTimeCell(item, timeZone),
    item.competitorNumber ?? "",
    {
      text: getPublicLabel(item),
      style: item.status === "cancelled" ? "struck" : "strong",
    },
    descriptions[item.kind],
  ];
}

function buildOwnRow(item: OwnItem): PdfRow {
  const notes: Partial<Record<OwnItem["kind"], string>> = {
    rehearsal: "Rehearsal",
    section: "Start of the section",
  };
  return [
    buildTimeCell(item, item.timeZone),
    item.competitorNumber ?? "",
    { text: item.profileNames.join(", "), detail: item.title, style: "strong" },
    { text: getSectionLabel(item), detail: notes[item.kind] },
    item.stageName,
  ];
}

function buildTimeCell(
  item: ScheduleItem | OwnItem,
  timeZone: string,
): PdfCell {
  if (item.status === "cancelled") return { text: "Scratched", style: "muted" };
  const text = formatVenueTime(item.currentStart, timeZone);
  if (item.currentStart === item.originalStart) return text;
  const detail = `was ${formatVenueTime(item.originalStart, timeZone)}`;
  return { text, detail, style: "warning" };
}
