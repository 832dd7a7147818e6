import QRCode from "qrcode";
import {
  createSpacer,
  drawRule,
  keepWithNext,
  layOutRow,
  type Box,
  type Canvas,
  type TextColumn,
} from "./boxes.ts";
import type { PdfBlock } from "./content.ts";
import { CELL_PADDING, layOutTable } from "./table.ts";
import { COLORS, PAGE_MARGIN, TEXT_STYLES } from "./theme.ts";

type Block<Kind> = Extract<PdfBlock, { kind: Kind }>;

const BLOCK_GAP = 12;
const FACT_GUTTER = 20;
const HEADING_ASIDE_WIDTH = 140;
const HIGHLIGHT_PADDING = 16;
const TOTALS_WIDTH = 270;
const TOTAL_AMOUNT_WIDTH = 100;
const QR_CODE_SIZE = 200;
/** At least four modules, which scanners need around the code. */
const QR_QUIET_ZONE = 36;

function layOutHeading(canvas: Canvas, block: Block<"heading">): Box[] {
  const asideLeft = canvas.width - HEADING_ASIDE_WIDTH;
  const columns: TextColumn[] = [
    {
      left: 0,
      width: block.aside ? asideLeft : canvas.width,
      texts: [[block.text, TEXT_STYLES.heading]],
    },
    {
      left: asideLeft,
      width: HEADING_ASIDE_WIDTH,
      align: "right",
      texts: [[block.aside, { ...TEXT_STYLES.heading, color: COLORS.accent }]],
    },
  ];
  return keepWithNext(
    layOutRow(canvas, columns, { paddingTop: BLOCK_GAP, paddingBottom: 4 }),
  );
}

function layOutDivider(canvas: Canvas): Box {
  return {
    height: BLOCK_GAP / 2,
    keepWithNext: true,
    draw: (top) => drawRule(canvas, top + BLOCK_GAP / 2),
  };
}

function layOutParagraph(canvas: Canvas, block: Block<"paragraph">): Box[] {
  const style = block.isMuted ? TEXT_STYLES.muted : TEXT_STYLES.body;
  return layOutRow(
    canvas,
    [{ left: 0, width: canvas.width, texts: [[block.text, style]] }],
    { paddingBottom: BLOCK_GAP / 2 },
  );
}

function* layOutFacts(
  canvas: Canvas,
  { facts, columnCount = 3 }: Block<"facts">,
): Generator<Box> {
  const columnWidth = canvas.width / columnCount;
  for (let start = 0; start < facts.length; start += columnCount) {
    const columns = facts
      .slice(start, start + columnCount)
      .map(({ label, value }, index): TextColumn => ({
        left: index * columnWidth,
        width: columnWidth - FACT_GUTTER,
        texts: [
          [label.toUpperCase(), TEXT_STYLES.label],
          [value, TEXT_STYLES.body],
        ],
      }));
    yield* layOutRow(canvas, columns, { paddingBottom: BLOCK_GAP + 4 });
  }
}

function layOutHighlight(canvas: Canvas, block: Block<"highlight">): Box[] {
  const column: TextColumn = {
    left: HIGHLIGHT_PADDING,
    width: canvas.width - 2 * HIGHLIGHT_PADDING,
    texts: [
      [block.label.toUpperCase(), TEXT_STYLES.label],
      [block.value, TEXT_STYLES.highlight],
      [block.detail, TEXT_STYLES.body],
    ],
  };
  const panel = layOutRow(canvas, [column], {
    paddingTop: HIGHLIGHT_PADDING,
    paddingBottom: HIGHLIGHT_PADDING,
    background: { color: COLORS.accentTint, radius: 10 },
  });
  return [createSpacer(4), ...panel, createSpacer(BLOCK_GAP + 4)];
}

function layOutTotals(canvas: Canvas, { totals }: Block<"totals">): Box[] {
  const left = canvas.width - TOTALS_WIDTH;
  const rows = totals.flatMap(({ label, value, isStrong }) => {
    const style = isStrong ? TEXT_STYLES.heading : TEXT_STYLES.body;
    const columns: TextColumn[] = [
      {
        left,
        width: TOTALS_WIDTH - TOTAL_AMOUNT_WIDTH - CELL_PADDING,
        texts: [[label, style]],
      },
      {
        left: canvas.width - TOTAL_AMOUNT_WIDTH - CELL_PADDING,
        width: TOTAL_AMOUNT_WIDTH,
        align: "right",
        texts: [[value, style]],
      },
    ];
    return layOutRow(canvas, columns, { paddingTop: 3, paddingBottom: 3 });
  });
  return [...keepWithNext(rows), createSpacer(BLOCK_GAP)];
}

function drawQrCode(canvas: Canvas, payload: string, top: number): void {
  const { modules } = QRCode.create(payload);
  const moduleSize = QR_CODE_SIZE / modules.size;
  const left = PAGE_MARGIN + (canvas.width - QR_CODE_SIZE) / 2;
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (!modules.get(row, column)) continue;
      const x = left + column * moduleSize;
      canvas.document.rect(x, top + row * moduleSize, moduleSize, moduleSize);
    }
  }
  // One fill for the whole path leaves no seams between modules.
  canvas.document.fill("#000000");
}

function layOutQrCode(canvas: Canvas, block: Block<"qrCode">): Box[] {
  const caption: TextColumn = {
    left: 0,
    width: canvas.width,
    align: "center",
    texts: [
      [block.code, TEXT_STYLES.heading],
      [block.caption, TEXT_STYLES.muted],
    ],
  };
  return [
    {
      height: QR_CODE_SIZE + 2 * QR_QUIET_ZONE,
      keepWithNext: true,
      draw: (top) => drawQrCode(canvas, block.payload, top + QR_QUIET_ZONE),
    },
    ...layOutRow(canvas, [caption], { paddingBottom: BLOCK_GAP }),
  ];
}

export function* layOutBlock(
  canvas: Canvas,
  block: Exclude<PdfBlock, { kind: "pageBreak" }>,
): Generator<Box> {
  switch (block.kind) {
    case "heading":
      return yield* layOutHeading(canvas, block);
    case "divider":
      return yield layOutDivider(canvas);
    case "paragraph":
      return yield* layOutParagraph(canvas, block);
    case "facts":
      return yield* layOutFacts(canvas, block);
    case "highlight":
      return yield* layOutHighlight(canvas, block);
    case "table":
      yield* layOutTable(canvas, block);
      return yield createSpacer(BLOCK_GAP);
    case "totals":
      return yield* layOutTotals(canvas, block);
    case "qrCode":
      return yield* layOutQrCode(canvas, block);
  }
}
