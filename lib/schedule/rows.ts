import { compareRunningOrder, type Group, type ScheduleItem } from "./items";
import type { StageDay } from "./stages";

export interface ScheduleRow {
  key: string;
  /** A `heading` row names the section of `item`, which is a competitor when the host wrote no heading. */
  type: "heading" | "item";
  item: ScheduleItem;
  /** The first and last rows of a card. */
  isFirst: boolean;
  isLast: boolean;
}

/** Consecutive items of one stage that share a card: a section, a run of rehearsals, or a break. */
type Block = Group<ScheduleItem>;

interface Card {
  block: Block;
  allRows: ScheduleRow[];
}

const cardsByStageDay = new WeakMap<StageDay, Card[]>();

function getBlockKey({ id, kind, sectionId }: ScheduleItem): string | null {
  if (kind === "break") return id;
  return kind === "rehearsal" ? kind : sectionId;
}

function splitIntoBlocks({ items }: StageDay): Block[] {
  const blocks: Block[] = [];
  for (const item of items) {
    const block = blocks.at(-1);
    if (block && getBlockKey(block[0]) === getBlockKey(item)) block.push(item);
    else blocks.push([item]);
  }
  return blocks;
}

/** Kept per stage day, so that a change of filters builds rows only for the blocks that it cuts. */
function getCards(stageDay: StageDay): Card[] {
  const cards =
    cardsByStageDay.get(stageDay) ??
    splitIntoBlocks(stageDay).map((block) => ({
      block,
      allRows: buildBlockRows(block, block),
    }));
  cardsByStageDay.set(stageDay, cards);
  return cards;
}

/** Stages interleave by block, not by item, so that a section stays in one piece. */
export function buildRows(
  stageDays: StageDay[],
  isIncluded: (item: ScheduleItem) => boolean,
): ScheduleRow[] {
  return stageDays
    .flatMap(getCards)
    .flatMap(({ block, allRows }) => {
      const includedItems = block.filter(isIncluded);
      const [firstItem] = includedItems;
      if (!firstItem) return [];
      const isWhole = includedItems.length === block.length;
      return {
        firstItem,
        rows: isWhole ? allRows : buildBlockRows(block, includedItems),
      };
    })
    .sort((one, other) => compareRunningOrder(one.firstItem, other.firstItem))
    .flatMap(({ rows }) => rows);
}

function buildBlockRows(
  block: Block,
  includedItems: ScheduleItem[],
): ScheduleRow[] {
  const headingRow = buildHeadingRow(block);
  const items = includedItems.filter((item) => item.kind !== "section");
  const itemRows = items.map((item, index): ScheduleRow => ({
    key: item.id,
    type: "item",
    item,
    isFirst: index === 0 && !headingRow,
    isLast: index === items.length - 1,
  }));
  if (!headingRow) return itemRows;
  return [
    {
      ...headingRow,
      type: "heading",
      isFirst: true,
      isLast: items.length === 0,
    },
    ...itemRows,
  ];
}

function buildHeadingRow(
  block: Block,
): Pick<ScheduleRow, "key" | "item"> | null {
  const heading = block.find((item) => item.kind === "section");
  if (heading) return { key: heading.id, item: heading };
  const [firstItem] = block;
  return firstItem.kind === "competitor"
    ? { key: `heading:${firstItem.id}`, item: firstItem }
    : null;
}

/** The competitors that are not scratched, by section id. */
export function countCompetitors(
  items: ScheduleItem[],
): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const { kind, status, sectionId } of items) {
    if (kind !== "competitor" || status === "cancelled") continue;
    counts.set(sectionId, (counts.get(sectionId) ?? 0) + 1);
  }
  return counts;
}
