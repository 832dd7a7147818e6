import { drawLine, wrapText, type TextLine } from "./text.ts";
import { COLORS, PAGE_MARGIN, type TextStyle } from "./theme.ts";

/** The area between a page's side margins. */
export interface Canvas {
  document: PDFKit.PDFDocument;
  width: number;
}

/** A full-width slice of content that is never split between pages. */
export interface Box {
  height: number;
  draw(top: number): void;
  keepWithNext?: boolean;
  isSpacer?: boolean;
  /** Drawn above this box when it starts a page. */
  repeatedHeader?: Box;
}

export interface TextColumn {
  /** Offset from the left margin. */
  left: number;
  width: number;
  align?: "left" | "right" | "center";
  texts: [text: string | null | undefined, style: TextStyle][];
}

interface RowOptions {
  paddingTop?: number;
  paddingBottom?: number;
  background?: { color: string; radius: number };
  /** The offset at which a rule under the row starts. */
  ruleLeft?: number;
}

/** Bounds a box's height, so that text of any length can continue on the next page. */
const MAX_LINES_PER_BOX = 8;
const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1 };

function sumLineHeights(lines: TextLine[]): number {
  return lines.reduce((total, line) => total + line.style.lineHeight, 0);
}

function drawColumn(
  { document }: Canvas,
  column: TextColumn & { lines: TextLine[] },
  top: number,
): void {
  let lineTop = top;
  for (const line of column.lines) {
    const indent =
      (column.width - line.width) * ALIGNMENT_FACTORS[column.align ?? "left"];
    drawLine(document, line, PAGE_MARGIN + column.left + indent, lineTop);
    lineTop += line.style.lineHeight;
  }
}

export function drawRule(canvas: Canvas, top: number, left = 0): void {
  canvas.document
    .rect(PAGE_MARGIN + left, top, canvas.width - left, 0.6)
    .fill(COLORS.border);
}

function createRowBox(
  canvas: Canvas,
  columns: (TextColumn & { lines: TextLine[] })[],
  { paddingTop = 0, paddingBottom = 0, background, ruleLeft }: RowOptions,
): Box {
  const textHeight = Math.max(
    ...columns.map(({ lines }) => sumLineHeights(lines)),
  );
  const height = paddingTop + textHeight + paddingBottom;
  return {
    height,
    draw(top) {
      if (background) {
        canvas.document
          .roundedRect(
            PAGE_MARGIN,
            top,
            canvas.width,
            height,
            background.radius,
          )
          .fill(background.color);
      }
      for (const column of columns)
        drawColumn(canvas, column, top + paddingTop);
      if (ruleLeft !== undefined) drawRule(canvas, top + height, ruleLeft);
    },
  };
}

/** Lays `columns` out side by side. A row with many lines becomes several boxes. */
export function layOutRow(
  canvas: Canvas,
  columns: TextColumn[],
  options: RowOptions = {},
): Box[] {
  const wrappedColumns = columns.map((column) => ({
    ...column,
    lines: column.texts.flatMap(([text, style]) =>
      text ? wrapText(canvas.document, text, style, column.width) : [],
    ),
  }));
  const lineCount = Math.max(
    1,
    ...wrappedColumns.map(({ lines }) => lines.length),
  );
  const boxes: Box[] = [];
  for (let start = 0; start < lineCount; start += MAX_LINES_PER_BOX) {
    const end = start + MAX_LINES_PER_BOX;
    const isLastBox = end >= lineCount;
    const slices = wrappedColumns.map((column) => ({
      ...column,
      lines: column.lines.slice(start, end),
    }));
    boxes.push(
      createRowBox(canvas, slices, {
        background: options.background,
        paddingTop: start === 0 ? options.paddingTop : 0,
        paddingBottom: isLastBox ? options.paddingBottom : 0,
        ruleLeft: isLastBox ? options.ruleLeft : undefined,
      }),
    );
  }
  return boxes;
}

export function keepWithNext(boxes: Box[]): Box[] {
  return boxes.map((box) => ({ ...box, keepWithNext: true }));
}

export function createSpacer(height: number): Box {
  return { height, isSpacer: true, draw() {} };
}
