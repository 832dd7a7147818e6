import {
  defineGradient,
  defineRadialGradient,
  drawBackground,
  drawCircle,
  drawShape,
  drawStarField,
  drawStroke,
  getNoise,
  pickColour,
  positionShape,
  repeatShape,
  traceCurve,
  type PosterDesign,
} from "./svg.ts";

export const KEYBOARD_POSTER: PosterDesign = {
  titlePosition: "top",
  titleStyle: "light",
  titleColour: "#fff5e4",
  captionColour: "#f2c27b",
  drawArtwork() {
    const positionKey = (index: number, key: string): string =>
      positionShape({ x: 660, y: 1560, angle: index * 3.8 - 62 }, key);
    return `${drawBackground("#4d0c1e", "#a3202f")}${defineGradient("ivory", ["#e6d3b3", "#fffaf0", "#fffaf0"])}
      ${drawCircle(660, 1560, 1030, "#1a0a10")}<circle cx="660" cy="1560" r="1052" fill="none" stroke="#f2c27b" stroke-width="4"/>
      ${repeatShape(28, (index) => positionKey(index, drawShape("M-31-1000H31L21-690Q0-682-21-690Z", index === 13 ? "#f2b04a" : "url(#ivory)")))}
      ${repeatShape(28, (index) =>
        [2, 6].includes(index % 7)
          ? ""
          : positionKey(
              index + 0.5,
              `${drawShape("M-19-1004H19L15-812H-15Z", "#1a0a10")}${drawStroke("M-6-985L-5-830", "#ffffff38", 4)}`,
            ),
      )}
      ${repeatShape(12, (index) => drawCircle(660, 1560, 660 - index * 44, `hsl(350,${60 + index}%,${14 + index * 2.6}%)`))}`;
  },
};

export const CELLO_POSTER: PosterDesign = {
  titlePosition: "bottom",
  titleStyle: "italic",
  titleColour: "#fff0d4",
  captionColour: "#7fd6c8",
  drawArtwork() {
    const outline =
      "M0-400C130-400 215-340 215-240C215-170 180-150 190-110C120-110 110 60 215 70C205 110 270 160 270 260C270 390 140 450 0 450";
    const halfBody = `${drawShape(`${outline}H-1V-400Z`, "url(#wood)")}${drawStroke(outline, "#4a1a08", 9)}
      ${drawStroke("M72-62C120-90 76 30 98 90S140 130 142 112", "#2a0e04", 13)}${drawCircle(68, -52, 13, "#2a0e04")}${drawCircle(140, 106, 16, "#2a0e04")}`;
    const cello = `${halfBody}<g transform="scale(-1 1)">${halfBody}</g>${drawShape("M-24-1000H24L40-110H-40Z", "#1c0f0a")}
      ${drawShape("M-42 170H42L16 430H-16Z", "#1c0f0a")}${drawStroke("M-46 44H46", "#f6d9a0", 12)}
      ${repeatShape(4, (index) => drawStroke(`M${index * 10 - 15} -1000L${index * 22 - 33} 44L${index * 18 - 27} 184`, "#fff4dc", 3))}`;
    return `${drawBackground("#0e4f55", "#07262e")}${defineGradient("wood", ["#c9601c", "#f2a03d", "#b5481a"])}
      ${repeatShape(10, (index) =>
        drawStroke(
          traceCurve(
            (x) =>
              380 +
              index * 26 +
              Math.floor(index / 5) * 330 +
              Math.sin(x / 190) * 70,
          ),
          "#7fd6c855",
          3,
        ),
      )}
      ${positionShape({ x: 470, y: 700, angle: 58, scale: 0.84 }, cello)}`;
  },
};

export const STAINED_GLASS_POSTER: PosterDesign = {
  titlePosition: "bottom",
  titleStyle: "light",
  titleColour: "#ffffff",
  captionColour: "#ffcf5c",
  drawArtwork() {
    const rings = [
      { count: 24, scale: 2.45, colours: ["#1f4fb8", "#2f7de0", "#6a3fc4"] },
      { count: 24, scale: 1.85, colours: ["#12a594", "#58c9c0"] },
      { count: 12, scale: 1.3, colours: ["#d8345f", "#f0703c"] },
      { count: 12, scale: 0.72, colours: ["#ffcf5c", "#ffe9a8"] },
    ];
    const panes = rings.map(({ count, scale, colours }, ringIndex) =>
      repeatShape(count, (index) => {
        const halfWidth = 480 / count;
        return positionShape(
          { angle: ((index + ringIndex / 2) * 360) / count, scale },
          `<path d="M0 0L${-halfWidth} -150Q${-halfWidth} -184 0-204Q${halfWidth} -184 ${halfWidth} -150Z"
            fill="${pickColour(colours, index)}" stroke="#12122b" stroke-width="${9 / scale}" stroke-linejoin="round"/>
           ${drawCircle(0, -168, halfWidth * 0.36, "#ffffff66")}`,
        );
      }),
    );
    return `${drawBackground("#12122b")}${defineRadialGradient("light", ["#fff6d066", "#fff6d000"])}${defineGradient("shade", ["#12122b00", "#12122b", "#12122b"])}
      ${positionShape({ x: 500, y: 680, scale: 1.12 }, `${panes.join("")}${drawCircle(0, 0, 42, "#12122b")}${drawCircle(0, 0, 34, "#fff6d0")}${drawCircle(0, 0, 420, "url(#light)")}`)}
      <rect y="900" width="1000" height="500" fill="url(#shade)"/>`;
  },
};

export const TRUMPET_POSTER: PosterDesign = {
  titlePosition: "top",
  titleStyle: "black",
  titleColour: "#1d2a44",
  captionColour: "#b83a22",
  drawArtwork() {
    const colours = ["#e8502f", "#f4b63a", "#1f8a8a", "#f08a7a", "#1d2a44"];
    const trumpet = `${drawStroke("M-430 0H-20M-330 0C-400 0-400 96-330 96H-110C-40 96-40 36-110 36H-300", "#1d2a44", 19)}
      ${drawShape("M-110-10Q30-14 80-96V96Q30 14-110 10Z", "#1d2a44")}${drawShape("M-456-22L-420-6V6L-456 22Z", "#1d2a44")}
      ${repeatShape(3, (index) => `${drawStroke(`M${index * 44 - 270} -24V112`, "#1d2a44", 24)}${drawStroke(`M${index * 44 - 270} -24V-58m-12 0h24`, "#1d2a44", 9)}`)}
      <ellipse cx="80" rx="18" ry="96" fill="#f4b63a" stroke="#1d2a44" stroke-width="8"/>`;
    const rays = repeatShape(9, (index) =>
      positionShape(
        { x: 20, angle: index * 10.5 - 22 },
        drawShape("M0 0L1100-102V102Z", pickColour(colours, index)),
      ),
    );
    return `${drawBackground("#f6ead0")}${drawCircle(250, 740, 190, "#f4b63a")}
      ${positionShape({ x: 520, y: 690, angle: -6 }, `${rays}${trumpet}`)}
      ${repeatShape(35, (index) => drawCircle(90 + (index % 7) * 62, 1070 + Math.floor(index / 7) * 62, 5 + getNoise(index) * 20, pickColour(colours, index * 3)))}`;
  },
};

export const RIVER_POSTER: PosterDesign = {
  titlePosition: "top",
  titleStyle: "italic",
  titleColour: "#f2fff9",
  captionColour: "#f7d56b",
  drawArtwork() {
    const getStaveY = (x: number, line: number): number =>
      640 + line * 40 + Math.sin(x / 170 + 2.4) * 62;
    const note = `<ellipse rx="30" ry="21" transform="rotate(-22)" fill="#f7d56b"/>${drawStroke("M26-8V-124", "#f7d56b", 7)}
      ${drawShape("M26-128C36-92 86-86 62-30C66-72 40-78 26-88Z", "#f7d56b")}`;
    return `${drawBackground("#06323d", "#0b5d63")}
      ${repeatShape(14, (line) => drawShape(`${traceCurve((x) => getStaveY(x, line < 5 ? line : line * 2 - 4))}V1400H-10Z`, `hsl(${172 + line * 3},62%,${line < 5 ? 24 + line * 3.5 : 42 - line * 2.3}%)`))}
      ${repeatShape(5, (line) =>
        drawStroke(
          traceCurve((x) => getStaveY(x, line)),
          "#d5fff0",
          3,
        ),
      )}
      ${[4, 2.5, 1.5, 3, 2, 1].map((line, index) => positionShape({ x: 110 + index * 152, y: getStaveY(110 + index * 152, line) }, note)).join("")}
      ${drawStarField(22, { top: 390, bottom: 560 }, "#d5fff0")}`;
  },
};
