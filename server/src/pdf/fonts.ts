import { createRequire } from "node:module";
import { openSync, type Font } from "fontkit";
import type { FontWeight } from "./theme.ts";

export interface FontRun {
  font: Font;
  text: string;
}

/** Each Unicode script here has a package named `@expo-google-fonts/noto-sans-<script>`. */
const SCRIPTS = [
  "Arabic",
  "Armenian",
  "Bengali",
  "Devanagari",
  "Ethiopic",
  "Georgian",
  "Gujarati",
  "Gurmukhi",
  "Hebrew",
  "Kannada",
  "Khmer",
  "Lao",
  "Malayalam",
  "Myanmar",
  "Sinhala",
  "Tamil",
  "Telugu",
  "Thai",
];
const SCRIPT_FAMILIES = SCRIPTS.map((script) => ({
  family: `Noto Sans ${script}`,
  pattern: new RegExp(`\\p{Script_Extensions=${script}}`, "u"),
}));
/** Covers Latin, Greek and Cyrillic. */
const PRIMARY_FAMILY = "Noto Sans";
/** The Chinese font also covers Japanese. */
const FALLBACK_FAMILIES = ["Noto Sans SC", "Noto Sans KR"];
const STYLE_NAMES: Record<FontWeight, string> = {
  regular: "400Regular",
  bold: "700Bold",
};

/** Printable ASCII and Latin-1, Latin Extended and the modifier letters. */
const LATIN_PATTERN = /^[ -~\u00a0-\u02ff]*$/;
/** A mark or a joiner is shaped together with the letter before it. */
const ATTACHED_PATTERN = /[\p{Mark}\p{Join_Control}]/u;
const REPLACEMENT_CHARACTER = "\ufffd";

const require = createRequire(import.meta.url);
const fontsByName = new Map<string, Font>();

function openFont(family: string, weight: FontWeight): Font {
  const packageName = family.toLowerCase().replaceAll(" ", "-");
  const style = STYLE_NAMES[weight];
  const fileName = `${family.replaceAll(" ", "")}_${style}.ttf`;
  return openSync(
    require.resolve(`@expo-google-fonts/${packageName}/${style}/${fileName}`),
  ) as Font;
}

/** Each font is read and parsed on first use, then shared by every document. */
function getFont(family: string, weight: FontWeight): Font {
  const name = `${family} ${weight}`;
  const font = fontsByName.get(name) ?? openFont(family, weight);
  fontsByName.set(name, font);
  return font;
}

function hasGlyph(font: Font, character: string): boolean {
  return font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

function createCharacterRun(character: string, weight: FontWeight): FontRun {
  const scriptFamilies = SCRIPT_FAMILIES.filter(({ pattern }) =>
    pattern.test(character),
  ).map(({ family }) => family);
  const family = [...scriptFamilies, PRIMARY_FAMILY, ...FALLBACK_FAMILIES].find(
    (candidate) => hasGlyph(getFont(candidate, weight), character),
  );
  if (family) return { font: getFont(family, weight), text: character };
  // An emoji is decoration, but a missing letter must be visible to the reader.
  const text = /\p{Emoji}/u.test(character) ? "" : REPLACEMENT_CHARACTER;
  return { font: getFont(PRIMARY_FAMILY, weight), text };
}

/** Splits `text` wherever the font changes, because pdfkit has no font fallback. */
export function splitFontRuns(text: string, weight: FontWeight): FontRun[] {
  const primaryFont = getFont(PRIMARY_FAMILY, weight);
  if (LATIN_PATTERN.test(text)) return [{ font: primaryFont, text }];
  const runs: FontRun[] = [];
  for (const character of text) {
    const previousRun = runs.at(-1);
    const isAttached =
      previousRun &&
      ATTACHED_PATTERN.test(character) &&
      hasGlyph(previousRun.font, character);
    if (isAttached) {
      previousRun.text += character;
      continue;
    }
    const run = LATIN_PATTERN.test(character)
      ? { font: primaryFont, text: character }
      : createCharacterRun(character, weight);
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
