import { createRequire } from "node:module";
import { openSync, type Font } from "fontkit";
import type { FontWeight } from "./theme.ts";

export interface FontRun {
  font: Font;
  text: string;
}

const PRIMARY_FONT_FILES: Record<FontWeight, string> = {
  regular: "noto-sans/400Regular/NotoSans_400Regular.ttf",
  bold: "noto-sans/700Bold/NotoSans_700Bold.ttf",
};
/** The Chinese font also covers Japanese. */
const FALLBACK_FONT_FILES: Record<FontWeight, string[]> = {
  regular: [
    "noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf",
    "noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf",
  ],
  bold: [
    "noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf",
    "noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf",
  ],
};
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const REPLACEMENT_CHARACTER = "\ufffd";

const require = createRequire(import.meta.url);
const fontsByFile = new Map<string, Font>();

/** Each font is read and parsed on first use, then shared by every document. */
function getFont(file: string): Font {
  const font =
    fontsByFile.get(file) ??
    (openSync(require.resolve(`@expo-google-fonts/${file}`)) as Font);
  fontsByFile.set(file, font);
  return font;
}

function createCharacterRun(character: string, weight: FontWeight): FontRun {
  const codePoint = character.codePointAt(0) ?? 0;
  const primaryFile = PRIMARY_FONT_FILES[weight];
  const file = [primaryFile, ...FALLBACK_FONT_FILES[weight]].find((candidate) =>
    getFont(candidate).hasGlyphForCodePoint(codePoint),
  );
  if (file) return { font: getFont(file), text: character };
  // An emoji is decoration, but a missing letter must be visible to the reader.
  const text = /\p{Emoji}/u.test(character) ? "" : REPLACEMENT_CHARACTER;
  return { font: getFont(primaryFile), text };
}

/** Splits `text` wherever the font changes, because pdfkit has no font fallback. */
export function splitFontRuns(text: string, weight: FontWeight): FontRun[] {
  if (PRINTABLE_ASCII_PATTERN.test(text)) {
    return [{ font: getFont(PRIMARY_FONT_FILES[weight]), text }];
  }
  const runs: FontRun[] = [];
  for (const character of text) {
    const run = createCharacterRun(character, weight);
    const previousRun = runs.at(-1);
    if (previousRun?.font === run.font) previousRun.text += run.text;
    else runs.push(run);
  }
  return runs;
}

/** pdfkit accepts a parsed fontkit font, which its type declarations omit. */
export function selectFont(
  document: PDFKit.PDFDocument,
  font: Font,
  size: number,
): PDFKit.PDFDocument {
  return document.font(font as unknown as Buffer, size);
}
