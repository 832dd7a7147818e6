import { once } from "node:events";
import { createRequire } from "node:module";
import { Worker } from "node:worker_threads";
import type { SheetRow } from "./layout.ts";
import type { Sheet } from "./schemas.ts";
import {
  createUnreadableWorkbookError,
  prepareWorkbook,
} from "./workbook-archive.ts";

const MAX_WORKER_HEAP_MEGABYTES = 512;
const COLUMN_WIDTH = { min: 8, max: 44 };
/** Excel stores a time without a date on its first day: in 1899, or in 1904 on older Macs. */
const LAST_EPOCH_YEAR = 1904;
const SIGNIFICANT_DIGIT_COUNT = 15;

type CellValue = string | number | boolean | Date | null;

/** Parsing blocks its thread, and can exhaust its heap, so a worker does it. */
const WORKER_SOURCE = `
  const { parentPort, workerData } = require("node:worker_threads");
  require(workerData.libraryPath)(Buffer.from(workerData.content)).then((sheets) =>
    parentPort.postMessage(sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: [...data.entries()].filter(([, values]) => values.some((value) => value !== null)),
    }))),
  );`;

export function isWorkbook(content: Buffer): boolean {
  return content.toString("latin1", 0, 4) === "PK\x03\x04";
}

export async function readWorkbook(
  content: Buffer,
): Promise<{ name: string; rows: SheetRow[] }[]> {
  const libraryPath = createRequire(import.meta.url).resolve(
    "read-excel-file/node",
  );
  const worker = new Worker(WORKER_SOURCE, {
    eval: true,
    execArgv: [],
    workerData: { libraryPath, content: await prepareWorkbook(content) },
    resourceLimits: { maxOldGenerationSizeMb: MAX_WORKER_HEAP_MEGABYTES },
  });
  worker.once("exit", () => worker.emit("message", undefined));
  const [sheets] = await once(worker, "message").catch(() => []);
  if (!sheets) throw createUnreadableWorkbookError();
  return (sheets as { name: string; rows: [number, CellValue[]][] }[]).map(
    ({ name, rows }) => ({
      name,
      rows: rows.map(([index, values]) => ({
        number: index + 1,
        cells: values.map(formatValue),
      })),
    }),
  );
}

/** Strings are written as text cells, so none becomes a formula. */
export async function writeWorkbook(
  { columns, records }: Sheet,
  name: string,
): Promise<Buffer> {
  const header = columns.map((value) => ({
    value,
    fontWeight: "bold" as const,
  }));
  const rows = records.map((record) =>
    columns.map((column) => record[column] ?? null),
  );
  const widths = columns.map((column) =>
    records.reduce(
      (width, record) => Math.max(width, String(record[column] ?? "").length),
      Math.max(column.length, COLUMN_WIDTH.min),
    ),
  );
  // Imported on first use, because it is the slowest of the server's modules to load.
  const { default: writeExcelFile } = await import("write-excel-file/node");
  return writeExcelFile([header, ...rows], {
    sheet: name,
    stickyRowsCount: 1,
    columns: widths.map((width) => ({
      width: Math.min(width + 2, COLUMN_WIDTH.max),
    })),
  }).toBuffer();
}

/** Gives a typed value the text that a CSV would hold, so both formats share the cell parsers. */
function formatValue(value: CellValue): string {
  if (value instanceof Date) return formatDateValue(value);
  if (typeof value === "number")
    return String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
  return String(value ?? "").replace(/\r\n?/g, "\n");
}

function formatDateValue(value: Date): string {
  if (Number.isNaN(value.getTime())) return String(value);
  // A time is stored as a fraction of a day, which can fall a millisecond short.
  const rounded = new Date(Math.round(value.getTime() / 1000) * 1000);
  const [date = "", time = ""] = rounded.toISOString().split(/[T.]/);
  // Without its leading zero, a typed 2:05 is as ambiguous here as it is in a CSV.
  if (rounded.getUTCFullYear() <= LAST_EPOCH_YEAR)
    return time.replace(/^0/, "");
  return time === "00:00:00" ? date : `${date} ${time}`;
}
