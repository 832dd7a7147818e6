import {
  defineGradient,
  defineRadialGradient,
  drawBackground,
  drawCircle,
  drawShape,
  drawSparkle,
  drawStarField,
  drawStroke,
  getNoise,
  pickColour,
  positionShape,
  repeatShape,
  type PosterDesign,
} from "./svg.ts";

export const SPEECH_BUBBLE_POSTER: PosterDesign = {
  titlePosition: "bottom",
  titleStyle: "black",
  titleColour: "#1a1a2e",
  captionColour: "#1a1a2e",
  drawArtwork() {
    const colours = ["#e63b2e", "#1a1a2e", "#fff8e7", "#1f5fd1", "#ff9db0"];
    const quote = `${drawCircle(0, 0, 19, "currentColor")}${drawShape("M19 0Q19 40-14 50Q4 32 0 12Z", "currentColor")}`;
    const marks = [
      `${positionShape({ x: -26, y: -12 }, quote)}${positionShape({ x: 26, y: -12 }, quote)}`,
      repeatShape(3, (index) =>
        drawCircle(index * 42 - 42, 0, 13, "currentColor"),
      ),
      drawStroke("M-46-30H46M-46 0H46M-46 30H10", "currentColor", 12),
      `${drawStroke("M0-48V14", "currentColor", 20)}${drawCircle(0, 48, 12, "currentColor")}`,
    ];
    return `${drawBackground("#ffc93c")}
      ${repeatShape(25, (index) => {
        const colourIndex = index * 2 + Math.floor(index / 5);
        const bubble = positionShape(
          { angle: Math.floor(getNoise(index) * 4) * 90 },
          drawShape(
            "M-92 0A92 92 0 1 1 0 92H-92Z",
            pickColour(colours, colourIndex),
          ),
        );
        return positionShape(
          { x: 100 + (index % 5) * 200, y: Math.floor(index / 5) * 200 + 100 },
          `${bubble}<g color="${pickColour(["#fff8e7", "#ffc93c", "#e63b2e", "#fff8e7", "#1a1a2e"], colourIndex)}">${marks[(index * 3) % 4]}</g>`,
        );
      })}`;
  },
};

export const BOOK_POSTER: PosterDesign = {
  titlePosition: "bottom",
  titleStyle: "italic",
  titleColour: "#fff8ec",
  captionColour: "#ffc4a3",
  drawArtwork() {
    const pages = repeatShape(6, (index) =>
      positionShape(
        { angle: -index * 6 },
        drawShape(
          "M0 0Q110-70 280-22L284-6Q120-44 0 10Z",
          pickColour(["#e9d5c0", "#fff8ec"], index),
        ),
      ),
    );
    const bird = `${drawShape("M0 0L-20-58L26-8Z", "#ffd9c2")}${drawShape("M-56 16L0-6L44-16L62-6L42-2L14 20Z", "#fff8ec")}${drawShape("M-4 4L-54-44L24-2Z", "#ffffff")}`;
    return `${defineGradient("dusk", ["#2b2a6b", "#7a4a9c", "#f0808a", "#ffc48a"])}<rect width="1000" height="880" fill="url(#dusk)"/>
      ${drawCircle(500, 800, 190, "#ffe3a399")}<rect y="868" width="1000" height="540" fill="#23204f"/>
      ${positionShape({ x: 500, y: 856 }, `${pages}<g transform="scale(-1 1)">${pages}</g>${drawStroke("M-296 6Q-120-26 0 18Q120-26 296 6", "#c9485b", 13)}`)}
      ${repeatShape(17, (index) =>
        positionShape(
          {
            x: 500 + Math.sin(index * 2.3) * (40 + index * 25),
            y: 730 - index * 37,
            angle: -14 - getNoise(index) * 26,
            scale: 0.6 + getNoise(index + 9) * 0.6,
          },
          bird,
        ),
      )}`;
  },
};

export const MICROPHONE_POSTER: PosterDesign = {
  titlePosition: "top",
  titleStyle: "black",
  titleColour: "#ffffff",
  captionColour: "#ff8f7a",
  drawArtwork() {
    const microphone = `${drawCircle(0, 20, 176, "#f5efe2")}<rect x="-54" y="-112" width="108" height="180" rx="54" fill="#14264f"/>
      ${repeatShape(4, (index) => drawStroke(`M-54 ${index * 24 - 62}h34M54 ${index * 24 - 62}h-34`, "#f5efe2", 7))}
      ${drawStroke("M-82 0C-82 128 82 128 82 0M0 98V146M-44 148H44", "#e0452f", 13)}`;
    return `${drawBackground("#0d1a3a", "#1c3a7a")}
      ${repeatShape(7, (index) => `<circle cx="500" cy="700" r="${300 + index * 90}" fill="none" stroke="#ffffff12" stroke-width="2"/>`)}
      ${repeatShape(41, (index) => {
        const height =
          12 +
          getNoise(Math.abs(index - 20) + 3) * (230 - Math.abs(index - 20) * 8);
        return drawStroke(
          `M${index * 24 + 20} ${700 - height}v${height * 2}`,
          pickColour(["#e0452f", "#ff8f7a", "#6fa8f0"], Math.abs(index - 20)),
          12,
        );
      })}
      ${positionShape({ x: 500, y: 680 }, microphone)}${repeatShape(5, (index) => drawSparkle(300 + index * 100, 1220, index === 2 ? 40 : 24, "#f5efe2"))}`;
  },
};

export const CURTAIN_POSTER: PosterDesign = {
  titlePosition: "bottom",
  titleStyle: "light",
  titleColour: "#ffeccc",
  captionColour: "#f0b860",
  drawArtwork() {
    const drape = `${repeatShape(8, (index) => {
      const top = 500 - index * 62;
      const tie = 130 - index * 15;
      return drawShape(
        `M0 0H${top}C${top} 420 ${tie + 170 - index * 20} 700 ${tie} 790Q${tie * 1.7} 900 ${tie * 1.8} 1010H0Z`,
        pickColour(["#c21f36", "#8a1028", "#d93445", "#a3162e"], index),
      );
    })}${drawStroke("M-10 770Q70 812 132 788", "#f0b860", 16)}`;
    const chair = drawStroke(
      "M-34 0L-28-78H34L42 0M-28-78L-38-176Q-6-196 22-176L26-78M-34-146Q-6-160 22-146M-30-36H36",
      "#1c0a12",
      10,
    );
    return `${drawBackground("#1c0a12")}${defineGradient("beam", ["#ffeccc11", "#ffd98acc"])}${drawShape("M480 0H520L690 850H310Z", "url(#beam)")}
      <ellipse cx="500" cy="850" rx="190" ry="36" fill="#ffeccc"/>${positionShape({ x: 500, y: 852, scale: 1.15 }, chair)}
      ${drape}<g transform="translate(1000) scale(-1 1)">${drape}</g>
      ${repeatShape(5, (index) => `<ellipse cx="${100 + index * 200}" rx="130" ry="120" fill="#7a0c22" stroke="#f0b860" stroke-width="7"/>`)}
      ${drawStroke("M0 1012H1000", "#f0b860", 6)}`;
  },
};

export const FOREST_POSTER: PosterDesign = {
  titlePosition: "bottom",
  titleStyle: "italic",
  titleColour: "#f4f0d0",
  captionColour: "#9fe0c0",
  drawArtwork() {
    const drawTreeLine = (layer: number): string => {
      const colour = pickColour(["#2f6f8a", "#1c4a66", "#0a2238"], layer);
      return `${repeatShape(17, (index) =>
        positionShape(
          {
            x: index * 64 - layer * 22,
            y: 860 + layer * 70,
            scale:
              0.3 +
              Math.abs(index - 8.5) * (0.06 + layer * 0.035) +
              getNoise(index + layer * 20) * 0.3,
          },
          drawShape(
            "M0-260L34-180H18L54-104H30L74-20H8V10H-8V-20H-74L-30-104H-54L-18-180H-34Z",
            colour,
          ),
        ),
      )}<rect y="${845 + layer * 70}" width="1000" height="560" fill="${colour}"/>`;
    };
    return `${drawBackground("#0d1440", "#58b0b0")}${defineRadialGradient("halo", ["#f4f0d0aa", "#f4f0d000"])}
      ${drawStarField(90, { top: 0, bottom: 720 }, "#f4f0d0")}${drawCircle(500, 690, 380, "url(#halo)")}${drawCircle(500, 690, 150, "#f9f5d8")}
      ${drawCircle(450, 650, 28, "#e6dfb4")}${drawCircle(556, 720, 38, "#e6dfb4")}${drawCircle(540, 616, 14, "#e6dfb4")}
      ${repeatShape(3, drawTreeLine)}
      ${repeatShape(26, (index) => drawCircle(getNoise(index + 40) * 1000, 790 + getNoise(index + 70) * 250, 2 + getNoise(index) * 3, "#ffe97a"))}`;
  },
};

export const MASKS_POSTER: PosterDesign = {
  titlePosition: "top",
  titleStyle: "black",
  titleColour: "#fff6e8",
  captionColour: "#ffd166",
  drawArtwork() {
    const drawMask = (colour: string, features: string): string =>
      `${drawShape("M-120-150Q0-104 120-150C150 40 80 160 0 176C-80 160-150 40-120-150", colour)}
       ${drawShape("M0-127Q60-127 120-150C150 40 80 160 0 176Z", "#00000014")}${drawShape(features, "#2a1458")}`;
    return `${drawBackground("#2a1458")}
      ${repeatShape(45, (index) =>
        positionShape(
          { x: (index % 9) * 125, y: 590 + Math.floor(index / 9) * 200 },
          drawShape(
            "M0-100L62.5 0L0 100L-62.5 0Z",
            pickColour(
              ["#5b2bb5", "#e8447a", "#5b2bb5", "#17a8a0"],
              index + Math.floor(index / 9) * 2,
            ),
          ),
        ),
      )}
      ${drawCircle(500, 700, 268, "#2a1458")}
      ${positionShape({ x: 600, y: 716, angle: 16, scale: 0.9 }, drawMask("#fff6e8", "M-88-22Q-70-66-24-58Q-40-14-88-22M88-22Q70-66 24-58Q40-14 88-22M-56 108Q0 10 56 108Q0 80-56 108"))}
      ${positionShape({ x: 404, y: 690, angle: -15, scale: 0.9 }, drawMask("#ffd166", "M-90-30Q-56-86-22-30Q-56-46-90-30M90-30Q56-86 22-30Q56-46 90-30M-74 40Q0 72 74 40Q56 124 0 126Q-56 124-74 40"))}`;
  },
};
