import {
  keepWithNext,
  layOutRow,
  type Box,
  type Canvas,
  type TextColumn,
} from "./boxes.ts";
import type { PdfCell, PdfColumn, PdfRow } from "./content.ts";
import { COLORS, TEXT_STYLES } from "./theme.ts";

export const CELL_PADDING = 8;
const GROUP_ASIDE_WIDTH = 130;
const ROW_PADDING = { paddingTop: 5, paddingBottom: 5 };

type ColumnFrame = Omit<TextColumn, "texts"> & { label: string };

function calculateFrames(canvas: Canvas, columns: PdfColumn[]): ColumnFrame[] {
  const fixedWidth = columns.reduce((sum, { width }) => sum + (width ?? 0), 0);
  const flexibleCount = columns.filter(({ width }) => !width).length;
  const flexibleWidth =
    (canvas.width - CELL_PADDING - fixedWidth) / flexibleCount;
  let right = 0;
  return columns.map(({ label, align, width = flexibleWidth }) => {
    const left = right + CELL_PADDING;
    right += width;
    return { label, align, left, width: width - CELL_PADDING };
  });
}

function getCellTexts(cell: PdfCell = ""): TextColumn["texts"] {
  if (typeof cell === "string") return [[cell, TEXT_STYLES.body]];
  return [
    [cell.text, TEXT_STYLES[cell.style ?? "body"]],
    [cell.detail, TEXT_STYLES.caption],
  ];
}

function layOutTableRow(
  canvas: Canvas,
  frames: ColumnFrame[],
  row: PdfRow,
): Box[] {
  if (Array.isArray(row)) {
    const columns = frames.map((frame, index) => ({
      ...frame,
      texts: getCellTexts(row[index]),
    }));
    return layOutRow(canvas, columns, { ...ROW_PADDING, ruleLeft: 0 });
  }
  const asideLeft = canvas.width - CELL_PADDING - GROUP_ASIDE_WIDTH;
  const columns: TextColumn[] = [
    {
      left: CELL_PADDING,
      width: asideLeft - 2 * CELL_PADDING,
      texts: [[row.group, TEXT_STYLES.accent]],
    },
    {
      left: asideLeft,
      width: GROUP_ASIDE_WIDTH,
      align: "right",
      texts: [[row.aside, TEXT_STYLES.body]],
    },
  ];
  const background = { color: COLORS.accentTint, radius: 0 };
  return keepWithNext(
    layOutRow(canvas, columns, { ...ROW_PADDING, background }),
  );
}

export function* layOutTable(
  canvas: Canvas,
  { columns, rows }: { columns: PdfColumn[]; rows: PdfRow[] },
): Generator<Box> {
  const frames = calculateFrames(canvas, columns);
  const headerBoxes = layOutRow(
    canvas,
    frames.map((frame) => ({
      ...frame,
      texts: [[frame.label.toUpperCase(), TEXT_STYLES.label]],
    })),
    { ...ROW_PADDING, ruleLeft: 0 },
  );
  yield* keepWithNext(headerBoxes);
  for (const row of rows) {
    for (const box of layOutTableRow(canvas, frames, row)) {
      yield { ...box, repeatedHeader: headerBoxes[0] };
    }
  }
}
