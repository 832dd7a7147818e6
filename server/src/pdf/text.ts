import { RIGHT_TO_LEFT_PATTERN, splitVisualRuns } from "./direction.ts";
import { selectFont, type FontRun } from "./fonts.ts";
import type { TextStyle } from "./theme.ts";

export interface TextLine {
  runs: (FontRun & { width: number })[];
  width: number;
  style: TextStyle;
}

/** Half the height of a capital letter, as a fraction of the font size. */
const HALF_CAP_HEIGHT = 0.36;
const UNPRINTABLE_PATTERN =
  /(?!\p{Join_Control})[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
/** A joiner selects a letter's form in Sinhala and Persian. Elsewhere it belongs to an emoji. */
const EMOJI_JOINER_PATTERN = /(?<![\p{Letter}\p{Mark}])\p{Join_Control}/gu;

const graphemeSegmenter = new Intl.Segmenter("en");

function splitGraphemes(word: string): string[] {
  return Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment);
}

export function measureLine(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
): TextLine {
  const runs = splitVisualRuns(text, style.weight).map((run) => ({
    ...run,
    width: selectFont(document, run.font, style.size).widthOfString(run.text),
  }));
  const width = runs.reduce((total, run) => total + run.width, 0);
  return { runs, width, style };
}

/** Splits a word that is too wide after its punctuation, as in an address, or else into graphemes. */
function splitWideWord(
  word: string,
  isTooWide: (text: string) => boolean,
): string[] {
  if (!isTooWide(word)) return [word];
  return word
    .split(/(?<=[-@./])/)
    .flatMap((part) => (isTooWide(part) ? splitGraphemes(part) : [part]));
}

function wrapParagraph(
  document: PDFKit.PDFDocument,
  paragraph: string,
  style: TextStyle,
  maxWidth: number,
): TextLine[] {
  const wholeLine = measureLine(document, paragraph, style);
  if (wholeLine.width <= maxWidth) return [wholeLine];

  const measureWidth = (text: string): number =>
    measureLine(document, text, style).width;
  const tokens = paragraph
    .split(/(?<= )/)
    .flatMap((word) =>
      splitWideWord(word, (text) => measureWidth(text) > maxWidth),
    );
  const lines: string[] = [];
  let line = "";
  let lineWidth = 0;
  for (const token of tokens) {
    const tokenWidth = measureWidth(token);
    if (line !== "" && lineWidth + tokenWidth > maxWidth) {
      lines.push(line);
      line = "";
      lineWidth = 0;
    }
    line += token;
    lineWidth += tokenWidth;
  }
  return [...lines, line].map((text) =>
    measureLine(document, text.trim(), style),
  );
}

export function wrapText(
  document: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  maxWidth: number,
): TextLine[] {
  return text
    .normalize()
    .split("\n")
    .map((paragraph) =>
      paragraph
        .replaceAll("\t", " ")
        .replace(UNPRINTABLE_PATTERN, "")
        .replace(EMOJI_JOINER_PATTERN, ""),
    )
    .flatMap((paragraph) =>
      wrapParagraph(document, paragraph, style, maxWidth),
    );
}

/** Shaping moves the marks of Indic scripts, so search and copy need the run's text in typed order. */
function hasReorderedGlyphs({ text }: FontRun): boolean {
  return /\p{Mark}/u.test(text) && !RIGHT_TO_LEFT_PATTERN.test(text);
}

/** `top` is the top of the line's box. Every font run shares one baseline. */
export function drawLine(
  document: PDFKit.PDFDocument,
  line: TextLine,
  left: number,
  top: number,
): void {
  const { size, lineHeight, color, isStruck } = line.style;
  const middle = top + lineHeight / 2;
  let x = left;
  document.fillColor(color);
  for (const run of line.runs) {
    const needsActualText = hasReorderedGlyphs(run);
    if (needsActualText) document.markContent("Span", { actual: run.text });
    selectFont(document, run.font, size).text(
      run.text,
      x,
      middle + size * HALF_CAP_HEIGHT,
      { lineBreak: false, baseline: "alphabetic" },
    );
    if (needsActualText) document.endMarkedContent();
    x += run.width;
  }
  if (isStruck) document.rect(left, middle, line.width, 0.6).fill(color);
}
