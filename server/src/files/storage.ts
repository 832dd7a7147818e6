import { mkdir, open, rename, rm } from "node:fs/promises";
import path from "node:path";
import type { Context } from "../context.ts";

export function getFileDirectory(context: Context): string {
  return path.resolve(context.config.dataDirectory, "files");
}

export function getFilePath(context: Context, fileId: string): string {
  return path.join(getFileDirectory(context), fileId);
}

/**
 * Content is written and inspected here. music-metadata reads the extension as a hint only when
 * the content has no signature, as in an MP3 that starts with padding or with a partial frame.
 */
function getTemporaryPath(context: Context, fileId: string): string {
  return `${getFilePath(context, fileId)}.partial.mp3`;
}

export async function prepareTemporaryPath(
  context: Context,
  fileId: string,
): Promise<string> {
  await mkdir(getFileDirectory(context), { recursive: true });
  return getTemporaryPath(context, fileId);
}

/** Flushes the content and its directory entry, so that an acknowledged file survives power loss. */
export async function commitContent(
  context: Context,
  fileId: string,
): Promise<void> {
  await flushToDisk(getTemporaryPath(context, fileId));
  await rename(getTemporaryPath(context, fileId), getFilePath(context, fileId));
  await flushToDisk(getFileDirectory(context));
}

export async function removeContent(
  context: Context,
  fileId: string,
): Promise<void> {
  await rm(getTemporaryPath(context, fileId), { force: true });
  await rm(getFilePath(context, fileId), { force: true });
}

async function flushToDisk(targetPath: string): Promise<void> {
  const handle = await open(targetPath, "r");
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
