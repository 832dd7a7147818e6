import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import type { Schemas } from "@/lib/api/types";

interface Artwork {
  background: string;
  disc: { cx: number; cy: number; r: number; fill: string };
  lineColor: string;
  lineWidth: number;
  path: string;
}

function joinPaths(
  count: number,
  createPath: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => createPath(index)).join(
    "",
  );
}

/** Artwork keeps its colours in both schemes, as a poster does. */
const ARTWORK_BY_TYPE: Record<Schemas["CompetitionType"], Artwork> = {
  dance: {
    background: "#2b1450",
    disc: { cx: 250, cy: 104, r: 52, fill: "#ff8a5c" },
    lineColor: "#f25fa4",
    lineWidth: 2,
    path: joinPaths(
      12,
      (index) =>
        `M-5 ${130 + index * 10}C90 ${50 + index * 14} 220 ${230 + index * 4} 405 ${100 + index * 12}`,
    ),
  },
  music: {
    background: "#07393f",
    disc: { cx: 200, cy: 120, r: 62, fill: "#f2c14e" },
    lineColor: "#3fc1b0",
    lineWidth: 7,
    path: joinPaths(25, (index) => {
      const height = 10 + Math.abs(Math.sin(index * 0.55)) * 42;
      return `M${8 + index * 16} ${120 - height}v${height * 2}`;
    }),
  },
  speech: {
    background: "#12264d",
    disc: { cx: 130, cy: 120, r: 38, fill: "#ff7a66" },
    lineColor: "#8db4ff",
    lineWidth: 5,
    path: joinPaths(9, (index) => {
      const radius = 62 + index * 26;
      return `M${130 + radius * 0.8} ${120 - radius * 0.6}a${radius} ${radius} 0 0 1 0 ${radius * 1.2}`;
    }),
  },
  drama: {
    background: "#3d0d1c",
    disc: { cx: 200, cy: 128, r: 54, fill: "#f8e0b0" },
    lineColor: "#c9344a",
    lineWidth: 9,
    path: joinPaths(9, (index) => {
      const top = 180 - index * 22;
      const bottom = 70 - index * 14;
      return `M${top} -5Q${top} 150 ${bottom} 245M${400 - top} -5Q${400 - top} 150 ${400 - bottom} 245`;
    }),
  },
};

function TypeArtwork({
  type,
}: {
  type: Schemas["CompetitionType"];
}): ReactElement {
  const { background, disc, lineColor, lineWidth, path } =
    ARTWORK_BY_TYPE[type];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 400 240"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={400} height={240} fill={background} />
      <Circle {...disc} />
      <Path
        d={path}
        fill="none"
        stroke={lineColor}
        strokeWidth={lineWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export default memo(TypeArtwork);
