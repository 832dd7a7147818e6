import { setImmediate } from "node:timers/promises";
import type { Competition } from "../competitions/schemas.ts";
import type { Context } from "../context.ts";
import type { HostEntry } from "../entries/schemas.ts";
import { getHostEntries } from "../entries/service.ts";
import { formatVenueTime, getVenueDate } from "../http/format.ts";
import type { Page } from "../http/pagination.ts";
import type { HostOrder } from "../orders/host-schemas.ts";
import { getHostOrders } from "../orders/host-service.ts";
import type { Sheet, SheetRecord } from "./schemas.ts";
import { formatYesOrNo } from "./value-cells.ts";

const PAGE_SIZE = 500;

type Cell = SheetRecord[string];
type FormatInstant = (instant: string | null) => Cell;
type Columns<Item> = Record<
  string,
  (item: Item, formatInstant: FormatInstant) => Cell
>;

const ENTRY_COLUMNS: Columns<HostEntry> = {
  Section: (entry) => entry.section.sectionNumber,
  "Section name": (entry) => entry.section.name,
  Performers: (entry) => entry.profiles.map(({ name }) => name).join(" & "),
  Title: (entry) => entry.title,
  Status: (entry) => entry.status,
  "Waitlist position": (entry) => entry.waitlistPosition,
  Roster: (entry) => joinValues(entry.performers.map(({ name }) => name)),
  "Dates of birth": (entry) =>
    joinValues(
      entry.performers.map(({ dateOfBirth }) => dateOfBirth ?? "not given"),
    ),
  Schools: (entry) =>
    joinValues([
      ...new Set(entry.performers.flatMap(({ school }) => school ?? [])),
    ]),
  Contact: (entry) => entry.contactName,
  Email: (entry) => entry.contactEmail,
  Extras: (entry) =>
    joinValues(entry.extras.map(({ name, qty }) => `${name} × ${qty}`)),
  Music: (entry) => entry.music?.name ?? null,
  "Music over time limit": (entry) =>
    entry.music && formatYesOrNo(entry.isMusicOverTimeLimit),
  "Music late": (entry) => entry.music && formatYesOrNo(entry.isMusicLate),
  "Sheet music": (entry) => entry.sheetMusic?.name ?? null,
  Waiver: (entry) => entry.waiver?.state ?? null,
  "Waiver signed by": (entry) => entry.waiver?.signedName ?? null,
  Entered: (entry, formatInstant) => formatInstant(entry.createdAt),
  "Checked in": (entry, formatInstant) => formatInstant(entry.checkedInAt),
  "Entry ID": (entry) => entry.id,
  "Order ID": (entry) => entry.orderId,
};

const ORDER_COLUMNS: Columns<HostOrder> = {
  Ordered: (order, formatInstant) => formatInstant(order.createdAt),
  Contact: (order) => order.contactName,
  Email: (order) => order.contactEmail,
  Items: (order) =>
    joinValues(
      order.lines.map(({ description, qty }) => `${description} × ${qty}`),
    ),
  State: (order) => order.state,
  Method: (order) => order.method,
  Currency: (order) => order.currency,
  Total: (order) => order.totalMinor / 100,
  Paid: (order) => order.paidMinor / 100,
  Outstanding: (order) => order.outstandingMinor / 100,
  "Refund due": (order) => order.refundDueMinor / 100,
  Refunded: (order) => order.refundedMinor / 100,
  "Paid for withdrawn entries": (order) => order.withdrawnMinor / 100,
  Invoice: (order) => order.invoiceNumber,
  "Invoice due": (order) => order.invoiceDueDate,
  "Bank reference": (order) => order.bankReference,
  Receipt: (order) => order.receiptNumber,
  "Paid on": (order, formatInstant) => formatInstant(order.paidAt),
  "Order ID": (order) => order.id,
};

export async function exportPayments(
  context: Context,
  competition: Competition,
): Promise<Sheet> {
  const formatInstant = createInstantFormatter(competition);
  const records = await mapAllPages(
    (cursor) =>
      getHostOrders(context, competition.hostId, {
        competitionId: competition.id,
        state: null,
        isRefundRelated: false,
        cursor,
        limit: PAGE_SIZE,
      }),
    (order) => writeRecord(ORDER_COLUMNS, order, formatInstant),
  );
  return { columns: Object.keys(ORDER_COLUMNS), records };
}

export async function exportEntries(
  context: Context,
  competition: Competition,
): Promise<Sheet> {
  const formatInstant = createInstantFormatter(competition);
  const answerColumns = new Set<string>();
  const records = await mapAllPages(
    (cursor) =>
      getHostEntries(context, competition.hostId, {
        competitionId: competition.id,
        sectionId: null,
        status: null,
        cursor,
        limit: PAGE_SIZE,
      }),
    (entry) => {
      const record = writeRecord(ENTRY_COLUMNS, entry, formatInstant);
      for (const question of entry.section.questions) {
        const column = `Answer: ${question.text}`;
        answerColumns.add(column);
        record[column] = entry.answers[question.id] ?? null;
      }
      return record;
    },
  );
  return {
    columns: [...Object.keys(ENTRY_COLUMNS), ...answerColumns],
    records,
  };
}

function createInstantFormatter({ timeZone }: Competition): FormatInstant {
  return (instant) =>
    instant &&
    `${getVenueDate(instant, timeZone)} ${formatVenueTime(instant, timeZone)}`;
}

function joinValues(values: string[]): Cell {
  return values.join("; ") || null;
}

function writeRecord<Item>(
  columns: Columns<Item>,
  item: Item,
  formatInstant: FormatInstant,
): SheetRecord {
  return Object.fromEntries(
    Object.entries(columns).map(([column, getCell]) => [
      column,
      getCell(item, formatInstant),
    ]),
  );
}

/** Yields between pages, so that a large export does not stall other requests. */
async function mapAllPages<Item>(
  getPage: (cursor: string) => Page<Item>,
  toRecord: (item: Item) => SheetRecord,
): Promise<SheetRecord[]> {
  const records: SheetRecord[] = [];
  let cursor: string | undefined = "";
  while (cursor !== undefined) {
    const page = getPage(cursor);
    records.push(...page.items.map(toRecord));
    cursor = page.nextCursor;
    await setImmediate();
  }
  return records;
}
