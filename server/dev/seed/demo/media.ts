import { readFile } from "node:fs/promises";
import sharp from "sharp";
import type { Context } from "../../../src/context.ts";
import type { Entry } from "../../../src/entries/schemas.ts";
import { storeFile } from "../../../src/files/creation.ts";
import { editEntry } from "../../../src/preparation/service.ts";

const SIGNATURE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="200">
  <path fill="none" stroke="#182334" stroke-width="5" stroke-linecap="round"
    d="M70 150C90 90 110 40 100 45S85 150 90 150M60 105C110 95 150 85 160 50S135 150 150 150S190 100 180 115S185 155 205 120S215 150 235 120S250 150 285 125M320 60C370 45 420 40 450 45M385 50C375 90 360 140 365 150S410 105 400 120S410 155 430 120S440 150 460 120S490 150 540 115"/>
</svg>`;

function readMedia(fileName: string): Promise<Buffer> {
  return readFile(new URL(`media/${fileName}`, import.meta.url));
}

export async function attachMusic(
  context: Context,
  { id, userId, title }: Entry,
): Promise<void> {
  const file = await storeFile(context, {
    owner: { userId },
    purpose: "music",
    name: `${title}.mp3`,
    content: await readMedia("music.mp3"),
  });
  editEntry(context, userId, id, { musicFileId: file.id });
}

/** The recording is synthesised speech, addressed to Mia. */
export async function storeJudgeAudio(
  context: Context,
  hostId: string,
): Promise<string> {
  const file = await storeFile(context, {
    owner: { hostId },
    purpose: "judge_audio",
    name: "Feedback.mp3",
    content: await readMedia("judge-feedback.mp3"),
  });
  return file.id;
}

export async function storeSignature(
  context: Context,
  userId: string,
): Promise<string> {
  const file = await storeFile(context, {
    owner: { userId },
    purpose: "signature",
    name: "Signature.png",
    content: await sharp(Buffer.from(SIGNATURE_SVG)).png().toBuffer(),
  });
  return file.id;
}
