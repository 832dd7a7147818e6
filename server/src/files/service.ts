import { setImmediate } from "node:timers/promises";
import { getInstant } from "../clock.ts";
import type { Context } from "../context.ts";
import { ApiError, requireFound } from "../http/errors.ts";
import {
  deleteTombstones,
  deleteUnreferencedFile,
  findFile,
  findFileForHost,
  findOwnedFile,
  insertTombstone,
  listDueTombstones,
  listExpiredFileIds,
  listUserFileIds,
  listUserFiles,
  updateRetention,
} from "./repository.ts";
import type { FileOwner, FilePurpose, StoredFile } from "./schemas.ts";
import { removeContent } from "./storage.ts";

/** How long a file that nothing refers to stays available for reuse. */
export const RETENTION_MINUTES = 30 * 24 * 60;
export const CLEANUP_JOB_NAME = "clean_up_files";
const CLEANUP_BATCH_SIZE = 200;

/** Checks no ownership: the caller has already decided that the file may be read. */
export function getFile(context: Context, fileId: string): StoredFile {
  return requireFound(findFile(context.database, fileId), "File", fileId);
}

/** With `expectedPurpose`, also refuses a file that was uploaded for another purpose. */
export function getOwnedFile(
  context: Context,
  owner: FileOwner,
  fileId: string,
  expectedPurpose?: FilePurpose,
): StoredFile {
  const file = requireFound(
    findOwnedFile(context.database, owner, fileId),
    "File",
    fileId,
  );
  if (expectedPurpose && file.purpose !== expectedPurpose) {
    throw new ApiError(
      "validation_failed",
      `File ${fileId} must have purpose ${expectedPurpose}, but has ${file.purpose}`,
    );
  }
  return file;
}

export function getFileForHost(
  context: Context,
  hostId: string,
  fileId: string,
): StoredFile {
  return requireFound(
    findFileForHost(context.database, hostId, fileId),
    "File",
    fileId,
  );
}

export function getUserFiles(
  context: Context,
  userId: string,
  purpose: FilePurpose,
): StoredFile[] {
  return listUserFiles(context.database, userId, purpose);
}

export function extendRetention(context: Context, fileId: string): void {
  updateRetention(
    context.database,
    fileId,
    getInstant(context.clock, RETENTION_MINUTES),
  );
}

/** Deletes a file unless a row still refers to it. Its content goes after the commit. */
export function deleteFile(context: Context, fileId: string): boolean {
  return context.database.transaction(() => {
    if (!deleteUnreferencedFile(context.database, fileId)) return false;
    insertTombstone(context.database, fileId, getInstant(context.clock));
    context.database.afterCommit(
      () => void context.jobRunner.runJob(CLEANUP_JOB_NAME),
    );
    return true;
  });
}

/** Call this after the account's entries and waivers have dropped their references. */
export function deleteFileData(context: Context, userId: string): void {
  for (const fileId of listUserFileIds(context.database, userId)) {
    if (!deleteFile(context, fileId)) {
      throw new Error(`File ${fileId} of user ${userId} is still referenced`);
    }
  }
}

/** Deletes expired files that nothing refers to, then all content that has no file record. */
export async function cleanUpFiles(context: Context): Promise<void> {
  while (!context.jobRunner.isStopped() && expireFileBatch(context) > 0) {
    await setImmediate();
  }
  const fileIds = listDueTombstones(
    context.database,
    getInstant(context.clock),
  );
  for (const fileId of fileIds) await removeContent(context, fileId);
  deleteTombstones(context.database, fileIds);
}

function expireFileBatch(context: Context): number {
  return context.database.transaction(() => {
    const fileIds = listExpiredFileIds(
      context.database,
      getInstant(context.clock),
      CLEANUP_BATCH_SIZE,
    );
    for (const fileId of fileIds) {
      if (!deleteFile(context, fileId)) extendRetention(context, fileId);
    }
    return fileIds.length;
  });
}
