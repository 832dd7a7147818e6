import type { Request, Response } from "express";
import { getInstant } from "../clock.ts";
import { normaliseTypedCode } from "../common/text.ts";
import type { Context } from "../context.ts";
import { createReadableCode, hashToken } from "../database/tokens.ts";
import type { Entry } from "../entries/schemas.ts";
import { MAX_BYTES_BY_PURPOSE } from "../files/limits.ts";
import type { StoredFile } from "../files/schemas.ts";
import { deleteFile } from "../files/service.ts";
import { receiveUpload } from "../files/upload.ts";
import { ApiError } from "../http/errors.ts";
import {
  deleteUserPairings,
  findPairing,
  upsertPairing,
  type PairingRow,
} from "./repository.ts";
import type { PairingCode, PairingTarget } from "./schemas.ts";
import { editEntry, getActiveEntry } from "./service.ts";

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;

export const PAIRING_PAGE_PATH = "/pair";

/** Replaces the entry's earlier code. */
export function createPairingCode(
  context: Context,
  userId: string,
  entryId: string,
): PairingCode {
  return context.database.transaction(() => {
    getActiveEntry(context, userId, entryId);
    const code = createUnusedCode(context);
    const expiresAt = getInstant(context.clock, CODE_LIFETIME_MINUTES);
    upsertPairing(context.database, {
      codeHash: hashToken(code),
      entryId,
      userId,
      expiresAt,
    });
    const pageUrl = context.config.publicUrl + PAIRING_PAGE_PATH;
    return { code, entryId, expiresAt, pageUrl };
  });
}

export function getPairingTarget(
  context: Context,
  typedCode: string,
): PairingTarget {
  const { userId, entryId, expiresAt } = getPairing(context, typedCode);
  const entry = getActiveEntry(context, userId, entryId);
  const remainingMs = Date.parse(expiresAt) - context.clock.now().getTime();
  return {
    competitionName: entry.competition.name,
    sectionName: entry.section.name,
    title: entry.title,
    timeLimitSeconds: entry.section.timeLimitSeconds,
    remainingSeconds: Math.floor(remainingMs / 1000),
    slots: getAcceptedPurposes(entry).map((purpose) => ({
      purpose,
      maxByteCount: MAX_BYTES_BY_PURPOSE[purpose],
    })),
  };
}

/** The code is checked when the upload starts, so a slow upload may outlast it. */
export async function receivePairedUpload(
  context: Context,
  typedCode: string,
  request: Request,
  response: Response,
): Promise<StoredFile> {
  const { userId, entryId } = getPairing(context, typedCode);
  const file = await receiveUpload(context, request, response, {
    owner: { userId },
    purposes: getAcceptedPurposes(getActiveEntry(context, userId, entryId)),
  });
  const field = file.purpose === "music" ? "musicFileId" : "sheetMusicFileId";
  try {
    editEntry(context, userId, entryId, { [field]: file.id });
  } catch (error) {
    deleteFile(context, file.id);
    throw error;
  }
  return file;
}

export function deletePreparationData(context: Context, userId: string): void {
  deleteUserPairings(context.database, userId);
}

function createUnusedCode(context: Context): string {
  const code = createReadableCode(CODE_LENGTH);
  const isTaken = findPairing(context.database, hashToken(code)) !== undefined;
  return isTaken ? createUnusedCode(context) : code;
}

function getPairing(context: Context, typedCode: string): PairingRow {
  const code = normaliseTypedCode(typedCode);
  const pairing = findPairing(context.database, hashToken(code));
  if (!pairing || pairing.expiresAt <= getInstant(context.clock)) {
    throw new ApiError(
      "pairing_code_invalid",
      "code is unknown or has expired",
    );
  }
  return pairing;
}

function getAcceptedPurposes(entry: Entry): ("music" | "sheet_music")[] {
  return entry.section.acceptsSheetMusic ? ["music", "sheet_music"] : ["music"];
}
