import { stat, writeFile } from "node:fs/promises";
import { getInstant } from "../clock.ts";
import type { Context } from "../context.ts";
import { createId } from "../database/id.ts";
import { ApiError } from "../http/errors.ts";
import { inspectFile } from "./inspection.ts";
import {
  createTooLargeError,
  MAX_BYTES_BY_PURPOSE,
  MAX_BYTES_PER_ACCOUNT,
} from "./limits.ts";
import {
  deleteTombstones,
  insertFile,
  insertTombstone,
  sumUserBytes,
} from "./repository.ts";
import type { FileOwner, FilePurpose, StoredFile } from "./schemas.ts";
import { RETENTION_MINUTES } from "./service.ts";
import {
  commitContent,
  prepareTemporaryPath,
  removeContent,
} from "./storage.ts";

/** Longer than any request can last. */
const ABANDONED_UPLOAD_MINUTES = 24 * 60;
const MAX_NAME_LENGTH = 200;

interface FileDescription {
  purpose: FilePurpose;
  name: string;
}

/** Checks and stores content that is already in memory. */
export function storeFile(
  context: Context,
  file: FileDescription & { owner: FileOwner; content: Uint8Array },
): Promise<StoredFile> {
  return createFile(context, file.owner, async (temporaryPath) => {
    await writeFile(temporaryPath, file.content);
    return file;
  });
}

/** Checks and stores what `writeContent` writes to its path. A failure leaves nothing behind. */
export async function createFile(
  context: Context,
  owner: FileOwner,
  writeContent: (temporaryPath: string) => Promise<FileDescription>,
): Promise<StoredFile> {
  const id = createId();
  const temporaryPath = await prepareTemporaryPath(context, id);
  // If the process dies before the file is recorded, the cleanup job finds its content by this row.
  insertTombstone(
    context.database,
    id,
    getInstant(context.clock, ABANDONED_UPLOAD_MINUTES),
  );
  try {
    const { purpose, name } = await writeContent(temporaryPath);
    const { size: byteCount } = await stat(temporaryPath);
    assertValidSize(purpose, byteCount);
    const type = await inspectFile(temporaryPath, purpose);
    await commitContent(context, id);
    return recordFile(context, owner, {
      ...type,
      id,
      purpose,
      byteCount,
      name: normaliseFileName(name) || `${purpose}.${type.extension}`,
      createdAt: getInstant(context.clock),
    });
  } catch (error) {
    await removeContent(context, id);
    throw error;
  }
}

export function assertWithinQuota(
  context: Context,
  owner: FileOwner,
  addedByteCount: number,
): void {
  if (!("userId" in owner)) return;
  const usedByteCount = sumUserBytes(context.database, owner.userId);
  if (usedByteCount + addedByteCount <= MAX_BYTES_PER_ACCOUNT) return;
  throw new ApiError(
    "storage_quota_exceeded",
    `Uploads per account must total at most ${MAX_BYTES_PER_ACCOUNT} bytes`,
    { limit: MAX_BYTES_PER_ACCOUNT },
  );
}

function assertValidSize(purpose: FilePurpose, byteCount: number): void {
  if (byteCount === 0) {
    throw new ApiError("file_empty", "file must not be empty");
  }
  const limit = MAX_BYTES_BY_PURPOSE[purpose];
  if (byteCount > limit) throw createTooLargeError(limit);
}

function recordFile(
  context: Context,
  owner: FileOwner,
  file: StoredFile,
): StoredFile {
  return context.database.transaction(() => {
    assertWithinQuota(context, owner, file.byteCount);
    insertFile(context.database, {
      ...file,
      ...owner,
      retainedUntil: getInstant(context.clock, RETENTION_MINUTES),
    });
    deleteTombstones(context.database, [file.id]);
    return file;
  });
}

/** macOS sends decomposed accents. Control characters and path separators become spaces. */
function normaliseFileName(name: string): string {
  const printableName = name
    .normalize("NFC")
    .replace(/[\p{Cc}\p{Cs}/\\]+/gu, " ")
    .trim();
  return [...printableName].slice(0, MAX_NAME_LENGTH).join("");
}
