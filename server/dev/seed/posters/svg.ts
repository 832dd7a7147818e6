/** Posters are drawn on this canvas. Cards show only the band around its centre. */
export const WIDTH = 1000;
export const HEIGHT = 1400;

export interface PosterDesign {
  /** Returns SVG elements that cover the canvas. */
  drawArtwork(): string;
  titlePosition: "top" | "bottom";
  titleStyle: "black" | "light" | "italic";
  titleColour: string;
  captionColour: string;
}

export function repeatShape(
  count: number,
  drawItem: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join("");
}

/** A repeatable value in [0, 1), so that every seed draws the same poster. */
export function getNoise(seed: number): number {
  const value = Math.sin(seed * 127.1 + 311.7) * 43758.5453;
  return value - Math.floor(value);
}

export function pickColour(colours: string[], index: number): string {
  return colours[Math.floor(index) % colours.length] as string;
}

function drawStops(colours: string[]): string {
  return colours
    .map(
      (colour, index) =>
        `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
    )
    .join("");
}

/** Runs from top to bottom. */
export function defineGradient(id: string, colours: string[]): string {
  return `<linearGradient id="${id}" x2="0" y2="1">${drawStops(colours)}</linearGradient>`;
}

export function defineRadialGradient(id: string, colours: string[]): string {
  return `<radialGradient id="${id}">${drawStops(colours)}</radialGradient>`;
}

export function drawBackground(
  topColour: string,
  bottomColour = topColour,
): string {
  return `${defineGradient("background", [topColour, bottomColour])}
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#background)"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  fill: string,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawShape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawStroke(
  path: string,
  colour: string,
  width: number,
): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function positionShape(
  { x = 0, y = 0, angle = 0, scale = 1 },
  shape: string,
): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle}) scale(${scale})">${shape}</g>`;
}

/** The path of `getY` across the canvas. */
export function traceCurve(getY: (x: number) => number): string {
  return `M${repeatShape(103, (index) => ` ${index * 10 - 10} ${getY(index * 10 - 10)}`)}`;
}

export function drawSparkle(
  x: number,
  y: number,
  radius: number,
  fill: string,
): string {
  return positionShape(
    { x, y, scale: radius },
    drawShape("M0-1Q.1-.1 1 0Q.1.1 0 1Q-.1.1-1 0Q-.1-.1 0-1", fill),
  );
}

export function drawStarField(
  count: number,
  { top, bottom }: { top: number; bottom: number },
  fill: string,
): string {
  return repeatShape(count, (index) =>
    drawSparkle(
      getNoise(index) * WIDTH,
      top + getNoise(index + 500) * (bottom - top),
      3 + getNoise(index + 900) ** 4 * 16,
      fill,
    ),
  );
}
