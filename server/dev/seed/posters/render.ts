import { createRequire } from "node:module";
import { openSync, type Font } from "fontkit";
import sharp from "sharp";
import { HEIGHT, WIDTH, type PosterDesign } from "./svg.ts";

const MARGIN = 70;
const MAX_TITLE_SIZE = 116;
const CAPTION_SIZE = 30;
const PIXELS_PER_UNIT = 1.2;

function openFont(weight: string): Font {
  return openSync(
    createRequire(import.meta.url).resolve(
      `@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`,
    ),
  ) as Font;
}

const TITLE_FONTS = {
  black: openFont("900Black"),
  light: openFont("300Light"),
  italic: openFont("700Bold_Italic"),
};
const CAPTION_FONT = openFont("600SemiBold");

export function renderPoster(
  design: PosterDesign,
  title: string,
  caption: string,
): Promise<Buffer> {
  const font = TITLE_FONTS[design.titleStyle];
  const [firstLine, secondLine] = splitTitle(title);
  const size = fitText(font, [firstLine, secondLine], MAX_TITLE_SIZE);
  const captionSize = fitText(CAPTION_FONT, [caption], CAPTION_SIZE);
  const captionY = design.titlePosition === "top" ? 350 : HEIGHT - MARGIN;
  const titleY = captionY - 66;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}"
      width="${WIDTH * PIXELS_PER_UNIT}" height="${HEIGHT * PIXELS_PER_UNIT}">
    ${design.drawArtwork()}
    <g fill="${design.titleColour}">
      ${drawText(font, firstLine, size, titleY - size * 1.04)}
      ${drawText(font, secondLine, size, titleY)}
    </g>
    <g fill="${design.captionColour}">${drawText(CAPTION_FONT, caption, captionSize, captionY)}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
}

/** Breaks at the space nearest the middle. */
function splitTitle(title: string): [string, string] {
  const middle = title.length / 2;
  const [breakIndex = title.length] = [...title.matchAll(/ /g)]
    .map((match) => match.index)
    .sort(
      (first, second) => Math.abs(first - middle) - Math.abs(second - middle),
    );
  return [title.slice(0, breakIndex), title.slice(breakIndex + 1)];
}

function fitText(font: Font, lines: string[], maxSize: number): number {
  const widestAdvance = Math.max(
    ...lines.map((line) => font.layout(line).advanceWidth),
  );
  return Math.min(
    maxSize,
    ((WIDTH - 2 * MARGIN) * font.unitsPerEm) / widestAdvance,
  );
}

/** Text is drawn as outlines, so the result does not depend on the computer's fonts. */
function drawText(font: Font, text: string, size: number, y: number): string {
  const { glyphs, positions } = font.layout(text);
  const scale = size / font.unitsPerEm;
  let x = 0;
  const outlines = glyphs.map((glyph, index) => {
    const outline = `<path transform="translate(${x})" d="${glyph.path.toSVG()}"/>`;
    x += positions[index]?.xAdvance ?? 0;
    return outline;
  });
  return `<g transform="translate(${MARGIN} ${y}) scale(${scale} ${-scale})">${outlines.join("")}</g>`;
}
