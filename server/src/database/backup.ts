import { existsSync } from "node:fs";
import { copyFile, mkdir, readdir, rename, rm } from "node:fs/promises";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { DATABASE_FILE_NAME } from "./database.ts";

const FILE_DIRECTORY_NAME = "files";
const MAX_SNAPSHOT_COUNT = 10;
const ALL_PAGES = 2 ** 31 - 1;

/**
 * Copies a live data directory to `outputDirectory`, which appears only once it is complete.
 * Returns the number of stored files.
 */
export async function createBackup(
  dataDirectory: string,
  outputDirectory: string,
): Promise<number> {
  if (existsSync(outputDirectory)) {
    throw new Error(`outputDirectory ${outputDirectory} already exists`);
  }
  const partialDirectory = `${path.resolve(outputDirectory)}.partial`;
  const sourceFiles = path.join(dataDirectory, FILE_DIRECTORY_NAME);
  const outputFiles = path.join(partialDirectory, FILE_DIRECTORY_NAME);
  // An interrupted backup can have left a truncated file.
  await rm(partialDirectory, { recursive: true, force: true });
  await mkdir(outputFiles, { recursive: true, mode: 0o700 });

  // The server can delete a file that a snapshot lists. A later snapshot no longer lists it.
  let missingIds: string[] = [];
  for (let attempt = 0; attempt < MAX_SNAPSHOT_COUNT; attempt++) {
    const fileIds = await writeSnapshot(dataDirectory, partialDirectory);
    missingIds = await mirrorFiles(fileIds, sourceFiles, outputFiles);
    if (missingIds.length === 0) {
      await rename(partialDirectory, outputDirectory);
      return fileIds.size;
    }
  }
  throw new Error(`${sourceFiles} lacks files ${missingIds.join(", ")}`);
}

/** Returns the ids of the files that the snapshot lists. */
async function writeSnapshot(
  dataDirectory: string,
  outputDirectory: string,
): Promise<Set<string>> {
  const snapshotPath = path.join(outputDirectory, DATABASE_FILE_NAME);
  const source = new Sqlite(path.join(dataDirectory, DATABASE_FILE_NAME), {
    fileMustExist: true,
  });
  // A write by the server restarts a backup that is between steps, so this takes one step.
  await source.backup(snapshotPath, { progress: () => ALL_PAGES });
  source.close();

  const snapshot = new Sqlite(snapshotPath);
  const fileIds = snapshot
    .prepare<[], string>("SELECT id FROM files")
    .pluck()
    .all();
  snapshot.close();
  return new Set(fileIds);
}

/** Makes `outputDirectory` hold exactly `fileIds`, and returns those that the source lacks. */
async function mirrorFiles(
  fileIds: Set<string>,
  sourceDirectory: string,
  outputDirectory: string,
): Promise<string[]> {
  // A stored file never changes, so a copy made for an earlier snapshot is still valid.
  const copiedIds = new Set(await readdir(outputDirectory));
  for (const id of copiedIds) {
    if (!fileIds.has(id)) await rm(path.join(outputDirectory, id));
  }
  const missingIds: string[] = [];
  for (const id of fileIds) {
    if (copiedIds.has(id)) continue;
    try {
      await copyFile(
        path.join(sourceDirectory, id),
        path.join(outputDirectory, id),
      );
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== "ENOENT") throw error;
      missingIds.push(id);
    }
  }
  return missingIds;
}
