import { drawRule, layOutRow, type Box, type Canvas } from "./boxes.ts";
import type { PdfContent } from "./content.ts";
import { drawLine, measureLine, wrapText, type TextLine } from "./text.ts";
import { COLORS, PAGE_MARGIN, TEXT_STYLES } from "./theme.ts";

/** The heights that the header and the footer take from each page. */
export const HEADER_HEIGHT = 88;
export const FOOTER_HEIGHT = 64;

const LOGO_TOP = 40;
const LOGO_SIZE = 26;
const RUNNING_TITLE_WIDTH = 360;
const PAGE_NUMBER_WIDTH = 90;

/** The shapes of the app's logo, on its 100-unit grid. */
function drawLogo(document: PDFKit.PDFDocument): void {
  document
    .save()
    .translate(PAGE_MARGIN, LOGO_TOP)
    .scale(LOGO_SIZE / 100);
  document.roundedRect(0, 0, 100, 100, 26).fill(COLORS.accent);
  document.path("M22 19 L33 15 L80 70 L36 74 Z").fill("#9cb3dd");
  document.ellipse(58, 73, 23, 9.5).fill("#ffffff");
  document.restore();
}

function drawRightAligned(canvas: Canvas, line: TextLine, top: number): void {
  drawLine(canvas.document, line, PAGE_MARGIN + canvas.width - line.width, top);
}

export function layOutTitle(canvas: Canvas, content: PdfContent): Box[] {
  return layOutRow(
    canvas,
    [
      {
        left: 0,
        width: canvas.width,
        texts: [
          [content.title, TEXT_STYLES.title],
          [content.subtitle, TEXT_STYLES.subtitle],
        ],
      },
    ],
    { paddingBottom: 20 },
  );
}

export function drawHeader(
  canvas: Canvas,
  content: PdfContent,
  pageIndex: number,
): void {
  const { document } = canvas;
  document.rect(0, 0, document.page.width, 6).fill(COLORS.accent);
  drawLogo(document);
  const brand = measureLine(document, "Sidestage", TEXT_STYLES.brand);
  drawLine(document, brand, PAGE_MARGIN + LOGO_SIZE + 8, LOGO_TOP + 4);
  if (pageIndex === 0) return;
  const [runningTitle] = wrapText(
    document,
    `${content.title} · ${content.subtitle}`,
    TEXT_STYLES.caption,
    RUNNING_TITLE_WIDTH,
  );
  if (runningTitle) drawRightAligned(canvas, runningTitle, LOGO_TOP + 7);
}

export function drawFooter(
  canvas: Canvas,
  footer: string,
  pageLabel: string,
): void {
  const { document } = canvas;
  const style = TEXT_STYLES.caption;
  const top = document.page.height - FOOTER_HEIGHT + 20;
  drawRule(canvas, top - 8);
  wrapText(document, footer, style, canvas.width - PAGE_NUMBER_WIDTH)
    .slice(0, 2)
    .forEach((line, index) =>
      drawLine(document, line, PAGE_MARGIN, top + index * style.lineHeight),
    );
  drawRightAligned(canvas, measureLine(document, pageLabel, style), top);
}
