import PDFDocument from "pdfkit";
import { describe, expect, test } from "vitest";
import { extractPdfText } from "../../test/support/pdf.ts";
import { renderPdf } from "./render.ts";
import { wrapText } from "./text.ts";
import { TEXT_STYLES } from "./theme.ts";

function layOutLines(text: string, maxWidth = 500) {
  const document = new PDFDocument({ font: "" });
  return wrapText(document, text, TEXT_STYLES.body, maxWidth).map((line) =>
    line.runs.map((run) => run.text),
  );
}

function renderName(name: string) {
  return renderPdf({
    title: name,
    subtitle: name,
    footer: "",
    blocks: [],
  });
}

describe("fonts", () => {
  test.each([
    ["Arabic", "ليلى"],
    ["Armenian", "Անահիտ"],
    ["Bengali", "শ্রেয়া"],
    ["Devanagari", "प्रिया"],
    ["Ethiopic", "ሰላም"],
    ["Georgian", "ნინო"],
    ["Gujarati", "કૃષ્ણા"],
    ["Gurmukhi", "ਹਰਪ੍ਰੀਤ"],
    ["Hebrew", "שרה"],
    ["Kannada", "ಶ್ರೀನಿವಾಸ"],
    ["Khmer", "ស្រីពៅ"],
    ["Lao", "ນ້ຳຝົນ"],
    ["Malayalam", "ലക്ഷ്മി"],
    ["Myanmar", "အောင်"],
    ["Sinhala", "කෝට්ටේ"],
    ["Tamil", "கௌசல்யா"],
    ["Telugu", "లక్ష్మీ"],
    ["Thai", "น้ำทิพย์"],
  ])("a name in %s is printed in regular and in bold", async (script, name) => {
    const pdf = await renderName(name);

    expect(pdf.includes(`+NotoSans${script}-Regular`)).toBe(true);
    expect(pdf.includes(`+NotoSans${script}-Bold`)).toBe(true);
    expect(await extractPdfText(pdf)).not.toContain("\ufffd");
  });

  test("Latin text and its punctuation embed no other font", async () => {
    const pdf = await renderName("43 · Māia’s solo");

    expect(new Set(pdf.toString("latin1").match(/NotoSans\w*/g))).toEqual(
      new Set(["NotoSans"]),
    );
  });

  test("a letter without a font is printed as a replacement character", () => {
    expect(layOutLines("Ꭰda")).toEqual([["\ufffdda"]]);
  });
});

describe("shaping", () => {
  test("a joiner stays inside its Sinhala conjunct", () => {
    expect(layOutLines("ශ්\u200dරී")).toEqual([["ශ්\u200dරී"]]);
  });

  test("a joiner is left out with its emoji", () => {
    expect(layOutLines("a❤️\u200d🔥b")).toEqual([["ab"]]);
  });

  test("a long word never breaks before a vowel mark", () => {
    expect(layOutLines("ที่นี่", 1)).toEqual([["ที่"], ["นี่"]]);
  });
});

describe("runs, leftmost first", () => {
  test("an Arabic name reads from the right inside an English sentence", () => {
    expect(layOutLines("For ليلى حسن and Mia")).toEqual([
      ["For ", "حسن", " ", "ليلى", " and Mia"],
    ]);
  });

  test("an English sentence that starts with a Hebrew name reads from the left", () => {
    expect(layOutLines("שרה and Mia")).toEqual([["שרה", " and Mia"]]);
  });

  test("a Hebrew sentence ends on the left, with mirrored brackets", () => {
    expect(layOutLines("שרה (12) כהן.")).toEqual([
      [".", "כהן", " (", "12", ") ", "שרה"],
    ]);
  });

  test("Arabic digits are passed reversed, because fontkit reverses them again", () => {
    expect(layOutLines("No. ١٢")).toEqual([["No. ", "٢١"]]);
  });
});
