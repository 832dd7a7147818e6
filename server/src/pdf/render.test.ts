import { describe, expect, test } from "vitest";
import { extractPdfPages, extractPdfText } from "../../test/support/pdf.ts";
import type { PdfBlock } from "./content.ts";
import { renderPdf } from "./render.ts";

function renderBlocks(...blocks: PdfBlock[]) {
  return renderPdf({
    title: "Schedule",
    subtitle: "Harbour Dance Festival",
    footer: "Times in Auckland",
    blocks,
  });
}

function createTable(rowCount: number): PdfBlock {
  return {
    kind: "table",
    columns: [{ label: "Performer" }],
    rows: Array.from({ length: rowCount }, (_, index) => [`Row${index}`]),
  };
}

describe("text", () => {
  test.each(["Māia Tāne", "Siân Glyndŵr", "陈美玲", "김하늘", "さくら"])(
    "%s is extractable in regular and in bold",
    async (name) => {
      const pdf = await renderBlocks(
        { kind: "heading", text: `Bold: ${name}` },
        { kind: "paragraph", text: `Regular: ${name}` },
      );

      expect(await extractPdfText(pdf)).toContain(
        `Bold: ${name} Regular: ${name}`,
      );
    },
  );

  test("a letter stays extractable after another document embedded it as part of an accented one", async () => {
    await renderBlocks({ kind: "paragraph", text: "Ẑ" });

    const pdf = await renderBlocks({ kind: "paragraph", text: "Zoe" });

    expect(await extractPdfText(pdf)).toContain("Zoe");
  });

  test("an emoji is left out", async () => {
    const pdf = await renderBlocks({ kind: "paragraph", text: "Tap🎉❤️dance" });

    expect(await extractPdfText(pdf)).toContain("Tapdance");
  });

  test("a word wider than the page wraps without losing a character", async () => {
    const pdf = await renderBlocks({
      kind: "paragraph",
      text: "X".repeat(500),
    });

    expect((await extractPdfText(pdf)).match(/X/g)).toHaveLength(500);
  });

  test("an address wider than its column breaks after its punctuation", async () => {
    const pdf = await renderBlocks({
      kind: "facts",
      facts: [{ label: "From", value: "secretary@southerncomps.example" }],
    });

    expect(await extractPdfText(pdf)).toContain(
      "secretary@southerncomps. example",
    );
  });

  test("a table cell taller than a page continues on the next", async () => {
    const pdf = await renderBlocks({
      kind: "table",
      columns: [{ label: "Feedback" }],
      rows: [["bravo\n".repeat(80)]],
    });

    expect((await extractPdfText(pdf)).match(/bravo/g)).toHaveLength(80);
  });
});

describe("pagination", () => {
  test("a long table prints each row once", async () => {
    const text = await extractPdfText(await renderBlocks(createTable(70)));

    expect(text.match(/Row\d+/g)).toHaveLength(70);
  });

  test("each page repeats the column labels and is numbered", async () => {
    const pages = await extractPdfPages(await renderBlocks(createTable(70)));

    expect(pages).toEqual([
      expect.stringMatching(/PERFORMER Row0 .* Page 1 of 3$/),
      expect.stringMatching(/PERFORMER Row.* Page 2 of 3$/),
      expect.stringMatching(/PERFORMER Row.* Page 3 of 3$/),
    ]);
  });

  test("a heading never ends a page", async () => {
    const blocks = Array.from({ length: 40 }, (): PdfBlock[] => [
      { kind: "heading", text: "Judge" },
      { kind: "paragraph", text: "One\nTwo\nThree" },
    ]).flat();

    const text = await extractPdfText(await renderBlocks(...blocks));

    expect(text.match(/Judge One/g)).toHaveLength(40);
  });

  test("a final page break adds no blank page", async () => {
    const pdf = await renderBlocks(createTable(1), { kind: "pageBreak" });

    expect(await extractPdfPages(pdf)).toHaveLength(1);
  });

  test("other callbacks run while a long document is built", async () => {
    let turnCount = 0;
    let timer = setImmediate(function countTurn() {
      turnCount += 1;
      timer = setImmediate(countTurn);
    });

    await renderBlocks(createTable(300));
    clearImmediate(timer);

    expect(turnCount).toBeGreaterThanOrEqual(20);
  });
});
