import { buffer } from "node:stream/consumers";
import { setImmediate } from "node:timers/promises";
import type { Response } from "express";
import PDFDocument from "pdfkit";
import type { Country } from "../http/fields.ts";
import { layOutBlock } from "./blocks.ts";
import type { Box, Canvas } from "./boxes.ts";
import type { PdfContent, PdfPageSize } from "./content.ts";
import {
  drawFooter,
  drawHeader,
  FOOTER_HEIGHT,
  HEADER_HEIGHT,
  layOutTitle,
} from "./page-frame.ts";
import { PAGE_MARGIN } from "./theme.ts";

export const PDF_CONTENT = { contentTypes: ["application/pdf"] };

export function getPageSize(country: Country): PdfPageSize {
  return country === "US" ? "LETTER" : "A4";
}

function sumHeights(boxes: Box[]): number {
  return boxes.reduce((total, box) => total + box.height, 0);
}

/** Yields the boxes that must share a page, and null for a page break. */
function* layOutGroups(
  canvas: Canvas,
  content: PdfContent,
  pageHeight: number,
): Generator<Box[] | null> {
  let group = layOutTitle(canvas, content);
  for (const block of content.blocks) {
    if (block.kind === "pageBreak") {
      yield group.splice(0);
      yield null;
      continue;
    }
    for (const box of layOutBlock(canvas, block)) {
      group.push(box);
      // The height bound keeps a long chain of kept boxes from overflowing its page.
      if (box.keepWithNext && sumHeights(group) < pageHeight / 2) continue;
      yield group;
      group = [];
    }
  }
  yield group;
}

async function paginateContent(
  canvas: Canvas,
  content: PdfContent,
): Promise<Box[][]> {
  const pageHeight =
    canvas.document.page.height - HEADER_HEIGHT - FOOTER_HEIGHT;
  const pages: Box[][] = [];
  let page: Box[] = [];
  for (const group of layOutGroups(canvas, content, pageHeight)) {
    if (!group || sumHeights(page) + sumHeights(group) > pageHeight) {
      pages.push(page);
      const repeatedHeader = group?.[0]?.repeatedHeader;
      page = repeatedHeader ? [repeatedHeader] : [];
      await setImmediate();
    }
    page.push(...(group ?? []));
  }
  return [...pages, page].filter((boxes) => boxes.some((box) => !box.isSpacer));
}

/** Yields to the event loop after each page, in layout and again in drawing. */
export async function renderPdf(content: PdfContent): Promise<Buffer> {
  const document = new PDFDocument({
    size: content.pageSize ?? "A4",
    margin: 0,
    lang: "en",
    displayTitle: true,
    // Skips loading the default font, which no text uses.
    font: "",
    info: {
      Title: `${content.title}: ${content.subtitle}`,
      Creator: "Sidestage",
    },
  });
  const canvas = { document, width: document.page.width - 2 * PAGE_MARGIN };
  const pages = await paginateContent(canvas, content);
  for (const [pageIndex, boxes] of pages.entries()) {
    if (pageIndex > 0) document.addPage();
    drawHeader(canvas, content, pageIndex);
    let top = HEADER_HEIGHT;
    for (const box of boxes) {
      box.draw(top);
      top += box.height;
    }
    const pageLabel = `Page ${pageIndex + 1} of ${pages.length}`;
    drawFooter(canvas, content.footer, pageLabel);
    await setImmediate();
  }
  document.end();
  return buffer(document);
}

/** `fileName` has no extension, and may hold users' text. */
export function sendPdf(
  response: Response,
  fileName: string,
  pdf: Buffer,
): void {
  // Express would drop everything up to a path separator.
  response.attachment(`${fileName.replace(/[/\\]/g, "-")}.pdf`).send(pdf);
}
