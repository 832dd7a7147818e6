import { getNumberedColumn } from "./layout.ts";
import type { RowReader } from "./row-reader.ts";
import type { SheetRecord } from "./schemas.ts";
import type { Table } from "./table.ts";

/** The largest number that a heading such as `Judge 12` can hold. */
const MAX_GROUP_NUMBER = 99;

/** The columns that repeat for each item of a list field, by the item's field. */
type ColumnGroup = Record<string, string>;

function getGroupColumns<Group extends ColumnGroup>(
  group: Group,
  number: number,
): Group {
  return Object.fromEntries(
    Object.entries(group).map(([field, column]) => [
      field,
      getNumberedColumn(column, number),
    ]),
  ) as Group;
}

/**
 * Returns a function that reads a row's filled groups as a list. It returns undefined when the
 * sheet has none of the group's columns, so that the stored list stays.
 */
export function createGroupReader<Group extends ColumnGroup, Item>(
  table: Table,
  group: Group,
  readGroup: (row: RowReader, columns: Group) => Item,
): (row: RowReader) => Item[] | undefined {
  const presentGroups = Array.from({ length: MAX_GROUP_NUMBER }, (_, index) =>
    getGroupColumns(group, index + 1),
  ).filter((columns) =>
    Object.values(columns).some((column) =>
      table.cellIndexByColumn.has(column),
    ),
  );
  return (row) => {
    if (presentGroups.length === 0) return undefined;
    return presentGroups
      .filter((columns) =>
        Object.values(columns).some((column) => row.hasValue(column)),
      )
      .map((columns) => readGroup(row, columns));
  };
}

export function writeGroups<Group extends ColumnGroup>(
  group: Group,
  items: Record<keyof Group, SheetRecord[string]>[],
): SheetRecord {
  return Object.fromEntries(
    items.flatMap((item, index) =>
      Object.entries(getGroupColumns(group, index + 1)).map(
        ([field, column]) => [column, item[field] ?? null],
      ),
    ),
  );
}

/** The columns of as many groups as the longest list has, and of at least `minGroupCount`. */
export function listGroupColumns(
  group: ColumnGroup,
  lists: unknown[][],
  minGroupCount = 1,
): string[] {
  const groupCount = lists.reduce(
    (count, list) => Math.max(count, list.length),
    minGroupCount,
  );
  return Array.from({ length: groupCount }, (_, index) =>
    Object.values(getGroupColumns(group, index + 1)),
  ).flat();
}

/** The column of a path such as `2.score` inside a list field. */
export function getGroupColumn(
  group: ColumnGroup,
  [index = "0", field = ""]: string[],
): string | undefined {
  const columns = getGroupColumns(group, Number(index) + 1);
  return columns[field] ?? Object.values(columns)[0];
}
