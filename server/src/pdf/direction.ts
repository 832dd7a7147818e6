import { createRequire } from "node:module";
import type { Bidi } from "bidi-js";
import { splitFontRuns, type FontRun } from "./fonts.ts";
import type { FontWeight } from "./theme.ts";

interface DirectionRun {
  start: number;
  end: number;
  /** The Unicode embedding level, which is odd for right-to-left text. */
  level: number;
}

/** The scripts whose glyphs fontkit lays out from right to left. */
export const RIGHT_TO_LEFT_PATTERN = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

// The package is CommonJS, but its type declarations describe an ES module.
const bidi = (createRequire(import.meta.url)("bidi-js") as () => Bidi)();

/** Documents are in English, so a line that merely starts with a right-to-left name is not reversed. */
function getBaseDirection(line: string): "ltr" | "rtl" {
  const lastLetter = line.match(/\p{Letter}/gu)?.at(-1) ?? "";
  const isRightToLeft = [line.charAt(0), lastLetter].every((character) =>
    RIGHT_TO_LEFT_PATTERN.test(character),
  );
  return isRightToLeft ? "rtl" : "ltr";
}

/** Returns the ranges of one embedding level, leftmost first. */
function listDirectionRuns(line: string): DirectionRun[] {
  const embedding = bidi.getEmbeddingLevels(line, getBaseDirection(line));
  const runs: DirectionRun[] = [];
  for (const index of bidi.getReorderedIndices(line, embedding)) {
    const level = embedding.levels[index] ?? 0;
    const previousRun = runs.at(-1);
    if (previousRun?.level === level) {
      previousRun.start = Math.min(previousRun.start, index);
      previousRun.end = Math.max(previousRun.end, index + 1);
    } else {
      runs.push({ start: index, end: index + 1, level });
    }
  }
  return runs;
}

/** fontkit takes a run's direction from its script, which is wrong for punctuation and Arabic digits. */
function orientRun(run: FontRun, isRightToLeft: boolean): FontRun {
  if (RIGHT_TO_LEFT_PATTERN.test(run.text) === isRightToLeft) return run;
  const characters = [...run.text]
    .reverse()
    .map((character) => bidi.getMirroredCharacter(character) ?? character);
  return { ...run, text: characters.join("") };
}

/** Splits `line` into runs of one font and one direction, leftmost first. */
export function splitVisualRuns(line: string, weight: FontWeight): FontRun[] {
  if (!RIGHT_TO_LEFT_PATTERN.test(line)) return splitFontRuns(line, weight);
  return listDirectionRuns(line).flatMap(({ start, end, level }) => {
    const isRightToLeft = level % 2 === 1;
    const runs = splitFontRuns(line.slice(start, end), weight).map((run) =>
      orientRun(run, isRightToLeft),
    );
    return isRightToLeft ? runs.reverse() : runs;
  });
}
