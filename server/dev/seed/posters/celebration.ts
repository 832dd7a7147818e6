import {
  defineGradient,
  defineRadialGradient,
  drawBackground,
  drawCircle,
  drawShape,
  drawSparkle,
  drawStroke,
  getNoise,
  pickColour,
  positionShape,
  repeatShape,
  traceCurve,
  type PosterDesign,
} from "./svg.ts";

export const TARTAN_POSTER: PosterDesign = {
  titlePosition: "bottom",
  titleStyle: "black",
  titleColour: "#f7f1df",
  captionColour: "#f0c95a",
  drawArtwork() {
    const stripes = repeatShape(12, (index) =>
      positionShape(
        { x: index * 240 - 1400 },
        `${drawStroke("M0-1500V1500", "#0d1f4db0", 96)}${drawStroke("M120-1500V1500", "#d8343fb0", 14)}
         ${drawStroke("M0-1500V1500", "#f0c95ac0", 5)}${drawStroke("M72-1500V1500M168-1500V1500", "#ffffff55", 3)}`,
      ),
    );
    const sword = `${drawShape("M-10 90V-190L0-222L10-190V90Z", "#7d8ba3")}${drawShape("M0 90V-222L10-190V90Z", "#aab6c9")}
      ${drawStroke("M-48 82Q0 104 48 82", "#c9962b", 13)}${drawStroke("M0 104V156", "#0d1f4d", 16)}${drawCircle(0, 168, 15, "#c9962b")}`;
    return `${drawBackground("#17694a")}${positionShape({ x: 500, y: 700, angle: 45 }, stripes)}${positionShape({ x: 500, y: 700, angle: -45 }, stripes)}
      ${drawCircle(500, 700, 190, "#c9962b")}${drawCircle(500, 700, 180, "#f7f1df")}
      ${positionShape({ x: 500, y: 712, angle: 42, scale: 0.8 }, sword)}${positionShape({ x: 500, y: 712, angle: -42, scale: 0.8 }, sword)}
      <rect y="1000" width="1000" height="400" fill="#0d1f4d"/><rect y="994" width="1000" height="8" fill="#c9962b"/>`;
  },
};

export const SPOTLIGHT_POSTER: PosterDesign = {
  titlePosition: "bottom",
  titleStyle: "black",
  titleColour: "#ffffff",
  captionColour: "#9fd8ff",
  drawArtwork() {
    const beamColours = ["#ff5fa2", "#ffd166", "#ffffff", "#4cc9f0", "#9b7bff"];
    const star = repeatShape(5, (index) =>
      positionShape(
        { angle: index * 72 },
        `${drawShape("M0 0V-150L-38-52Z", "#ffe9a8")}${drawShape("M0 0V-150L38-52Z", "#f5a623")}`,
      ),
    );
    return `${drawBackground("#0b1240", "#150a2e")}${defineRadialGradient("floor", ["#ffffffcc", "#9b7bff00"])}
      ${repeatShape(5, (index) => {
        const colour = pickColour(beamColours, index);
        const x = index * 330 - 160;
        return `${defineGradient(`beam${index}`, [`${colour}dd`, `${colour}55`, `${colour}18`])}
          ${drawShape(`M${x - 8} 0h16L${800 - index * 70} 890h-320Z`, `url(#beam${index})`)}`;
      })}
      <ellipse cx="500" cy="890" rx="480" ry="70" fill="url(#floor)"/>${positionShape({ x: 500, y: 710, angle: -8 }, star)}
      ${repeatShape(90, (index) =>
        positionShape(
          {
            x: getNoise(index) * 1000,
            y: getNoise(index + 200) * 900,
            angle: index * 47,
          },
          drawShape("M0 0h15v6H0Z", pickColour(beamColours, index)),
        ),
      )}`;
  },
};

export const LAUREL_POSTER: PosterDesign = {
  titlePosition: "top",
  titleStyle: "italic",
  titleColour: "#fff4dc",
  captionColour: "#ffd98a",
  drawArtwork() {
    const leaf = `${drawShape("M0 0Q26-34 0-84Z", "#ffd98a")}${drawShape("M0 0Q-26-34 0-84Z", "#f0b24a")}`;
    const branch = repeatShape(22, (index) =>
      positionShape(
        { angle: Math.floor(index / 2) * 12 - 80 },
        positionShape(
          { x: -185, angle: index % 2 ? 36 : -30, scale: 0.9 - index * 0.012 },
          leaf,
        ),
      ),
    );
    const cup = `${drawStroke("M-64-70C-130-76-112 6-46 10M64-70C130-76 112 6 46 10", "#f0b24a", 13)}
      ${drawShape("M-72-96H72Q72 30 12 48V84L50 100V116H-50V100L-12 84V48Q-72 30-72-96", "#ffe6ad")}${drawSparkle(0, -34, 34, "#c4501f")}`;
    return `${drawBackground("#8a2a17", "#d9692b")}
      ${repeatShape(24, (index) => positionShape({ x: 500, y: 700, angle: index * 15 }, drawShape("M0 0L-66-1000H66Z", "#ffffff0f")))}
      ${positionShape({ x: 500, y: 695, scale: 0.86 }, `${branch}<g transform="scale(-1 1)">${branch}</g>${cup}`)}
      ${repeatShape(4, (index) =>
        drawShape(
          `${traceCurve((x) => 1010 + index * 100 + Math.sin(x / 210 + index * 2) * 46)}V1400H-10Z`,
          pickColour(["#9c3a1c", "#7a2a18", "#591d14", "#3b130f"], index),
        ),
      )}`;
  },
};
