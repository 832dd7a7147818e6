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

export const SUNSET_POSTER: PosterDesign = {
  titlePosition: "top",
  titleStyle: "black",
  titleColour: "#fff3e0",
  captionColour: "#ffb48a",
  drawArtwork() {
    const traceWave = (index: number): string =>
      traceCurve(
        (x) =>
          715 +
          index * 27 +
          Math.sin(x / 175 + 0.9 + index * 0.07) * -(78 - index),
      );
    return `${drawBackground("#1b0f3a", "#7a1f6b")}
      ${defineGradient("sun", ["#ffd27a", "#ff7a59", "#f0457e"])}
      ${defineRadialGradient("glow", ["#ff7a5999", "#ff7a5900"])}
      ${drawCircle(600, 700, 480, "url(#glow)")}${drawCircle(600, 705, 175, "url(#sun)")}
      ${drawShape(`${traceWave(0)}V1400H-10Z`, "#21113f")}
      ${repeatShape(28, (index) =>
        drawStroke(
          traceWave(index),
          `hsl(${40 - index * 16 + index ** 2 * 0.42},92%,${Math.max(30, 76 - index * 2.6)}%)`,
          7 - index * 0.12,
        ),
      )}`;
  },
};

export const HIBISCUS_POSTER: PosterDesign = {
  titlePosition: "bottom",
  titleStyle: "italic",
  titleColour: "#fff6e6",
  captionColour: "#ffc9a8",
  drawArtwork() {
    const frond = repeatShape(22, (index) =>
      positionShape(
        {
          y: -Math.floor(index / 2) * 42,
          angle: (index % 2 ? 1 : -1) * (72 - index * 2.4),
          scale: 1 - index * 0.024,
        },
        drawShape(
          "M0 0Q34-90 0-200Q-30-90 0 0",
          index % 2 ? "#12806f" : "#0c665c",
        ),
      ),
    );
    const petal = `${drawShape("M0 0C-150-70-190-200-105-250C-70-290-20-270 5-278C90-300 170-215 120-130C95-80 50-40 0 0", "url(#petal)")}
      ${repeatShape(7, (index) => drawStroke(`M0 0Q${index * 8 - 24} -90 ${index * 24 - 72} -${190 - Math.abs(index - 3) * 16}`, "#a3123f55", 3))}`;
    const flower = `${repeatShape(5, (index) => positionShape({ angle: index * 72 }, petal))}
      ${drawCircle(0, 0, 34, "#7a0c33")}${drawStroke("M0 0Q60-30 120-120", "#fff0d0", 12)}
      ${repeatShape(9, (index) => drawCircle(120 + Math.cos(index * 2.4) * index * 4.5, -120 + Math.sin(index * 2.4) * index * 4.5, 9, "#ffd23f"))}`;
    return `${drawBackground("#0a4a48", "#04282d")}
      ${defineGradient("petal", ["#ffab8a", "#ff5d6c", "#b3164a"])}
      ${repeatShape(9, (index) => positionShape({ x: 520, y: 640, angle: index * 30 - 118, scale: 1.25 }, positionShape({ y: -130 }, frond)))}
      ${positionShape({ x: 150, y: 850, angle: 40, scale: 0.5 }, flower)}
      ${positionShape({ x: 860, y: 300, angle: -50, scale: 0.42 }, flower)}
      ${positionShape({ x: 560, y: 700, angle: 10, scale: 0.95 }, flower)}`;
  },
};

export const SAILS_POSTER: PosterDesign = {
  titlePosition: "top",
  titleStyle: "black",
  titleColour: "#ffffff",
  captionColour: "#ffe2a8",
  drawArtwork() {
    const sail = `${drawShape("M0 0Q-10-150-110-290Q130-250 230 0Z", "url(#sail)")}
      ${repeatShape(5, (index) => drawStroke(`M20 0Q${10 + index * 26} -130 ${-62 + index * 52} -${274 - index ** 2 * 6.4 - index * 12}`, "#d9a88c88", 2))}
      ${drawShape("M0 0Q-10-150-110-290Q-75-130-90 0Z", "#17306b")}`;
    return `${defineGradient("sky", ["#0f2f7a", "#2f74c9", "#8fc3e6", "#ffc98f"])}
      ${defineGradient("sail", ["#ffffff", "#ffe3c4"])}
      <rect width="1000" height="850" fill="url(#sky)"/>${drawCircle(190, 790, 120, "#ffdd7a")}
      ${[
        [680, 0.62],
        [520, 1.05],
        [400, 0.82],
        [300, 0.58],
      ]
        .map(([x, scale]) => positionShape({ x, y: 830, scale }, sail))
        .join("")}
      <g transform="translate(880 830) scale(-.55 .55)">${sail}</g>
      ${drawShape("M190 826H950L990 856H150Z", "#c9714f")}<rect y="850" width="1000" height="550" fill="#0d2a63"/>
      ${repeatShape(70, (index) =>
        drawStroke(
          `M${getNoise(index) * 900} ${872 + Math.floor(index / 3) * 23}h${30 + getNoise(index + 80) * 130}`,
          pickColour(["#ffd9a0", "#2f74c9", "#6fb0e6", "#1c4a9c"], index),
          6,
        ),
      )}`;
  },
};

export const RIBBON_POSTER: PosterDesign = {
  titlePosition: "bottom",
  titleStyle: "light",
  titleColour: "#4a1530",
  captionColour: "#9c3358",
  drawArtwork() {
    const tutu = repeatShape(60, (index) =>
      positionShape(
        { angle: index * 6 + 3, scale: 0.8 + getNoise(index) * 0.2 },
        drawShape("M0 0Q70-200 0-400Q-70-200 0 0", "#ffffff40"),
      ),
    );
    return `${drawBackground("#f2a9b4", "#fde9e0")}${positionShape({ x: 640, y: 620, scale: 1.25 }, tutu)}
      ${repeatShape(46, (index) =>
        drawStroke(
          `M-20 ${700 + index * 4}C250 ${980 - index * 6} ${760 - index * 2} ${820 - index} ${640 - index} ${600 + index}S${250 + index * 2} ${560 + index * 2} ${450 + index} ${760 - index}S850 ${860 - index * 5} 1020 ${470 + index * 5}`,
          `hsl(${335 + index * 0.5},${62 + index * 0.4}%,${30 + index * 0.8}%)`,
          2.4,
        ),
      )}${drawStarField(24, { top: 40, bottom: 980 }, "#ffffff")}`;
  },
};

export const DECO_POSTER: PosterDesign = {
  titlePosition: "top",
  titleStyle: "light",
  titleColour: "#f6dfa0",
  captionColour: "#d9b45f",
  drawArtwork() {
    const fan = `${drawCircle(0, 0, 125, "#101820")}
      ${repeatShape(4, (index) => `<circle r="${123 - index * 26}" fill="none" stroke="#b8933f" stroke-width="${4 - index * 0.7}"/>`)}`;
    const hat = `${drawShape("M-88-150Q0-180 88-150L72 20H-72Z", "#101820")}${drawShape("M-76-22H76L72 14H-72Z", "#c8323c")}
      ${drawShape("M-150 0Q0 40 150 0Q150 58 0 60Q-150 58-150 0", "#101820")}${drawStroke("M-56-132L-48-44", "#ffffff44", 8)}`;
    return `${drawBackground("#101820")}${defineGradient("gold", ["#fbe8ae", "#d9a441"])}
      ${repeatShape(25, (index) => positionShape({ x: 500, y: 740, angle: index * 8 - 96 }, drawShape(`M0 0L-7-${index % 2 ? 300 : 345 + Math.abs(index - 12) * 20}h14Z`, "#c9a24a")))}
      ${drawCircle(500, 730, 205, "url(#gold)")}${drawStroke("M350 830L668 610", "#101820", 12)}${drawStroke("M640 629L668 610", "#ffffff", 12)}
      ${positionShape({ x: 495, y: 750, angle: -14, scale: 0.85 }, hat)}
      ${repeatShape(45, (index) => positionShape({ x: (index % 5) * 250 + (Math.floor(index / 5) % 2) * 125, y: 960 + Math.floor(index / 5) * 68 }, fan))}`;
  },
};

export const HALFTONE_POSTER: PosterDesign = {
  titlePosition: "bottom",
  titleStyle: "black",
  titleColour: "#e8ff3a",
  captionColour: "#ffffff",
  drawArtwork() {
    const speaker = `${drawCircle(0, 0, 104, "#14101f")}${drawCircle(0, 0, 86, "#22e0e6")}${drawCircle(0, 0, 66, "#14101f")}${drawCircle(0, 0, 28, "#ff2e88")}`;
    const stereo = `<rect x="-296" y="-116" width="620" height="270" rx="26" fill="#14101f"/>${drawStroke("M-200-130v-48h400v48", "#14101f", 20)}
      <rect x="-310" y="-130" width="620" height="270" rx="26" fill="#e8ff3a"/>
      ${positionShape({ x: -186, y: 14 }, speaker)}${positionShape({ x: 186, y: 14 }, speaker)}
      ${repeatShape(7, (index) => drawStroke(`M${index * 19 - 57} -10v-${20 + getNoise(index) * 66}`, "#14101f", 11))}
      <rect x="-64" y="22" width="128" height="80" rx="10" fill="#14101f"/>${drawCircle(-28, 62, 15, "#ffffff")}${drawCircle(28, 62, 15, "#ffffff")}`;
    return `${drawBackground("#3a12a8", "#14101f")}
      ${repeatShape(30 * 32, (index) => {
        const x = (index % 30) * 36 + (Math.floor(index / 30) % 2) * 18 - 18;
        const y = Math.floor(index / 30) * 33;
        return drawCircle(
          x,
          y,
          Math.max(
            0,
            24 - Math.hypot(x - 500, (y - 620) * (y > 620 ? 1.6 : 0.9)) / 28,
          ),
          "#ff2e88",
        );
      })}
      ${positionShape({ x: 500, y: 720, angle: -7, scale: 0.92 }, stereo)}`;
  },
};
