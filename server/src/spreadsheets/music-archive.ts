import { createReadStream, type ReadStream } from "node:fs";
import type { Readable } from "node:stream";
import { ZipFile } from "yazl";
import type { Competition } from "../competitions/schemas.ts";
import type { Context } from "../context.ts";
import { getFilePath } from "../files/storage.ts";
import { getHostSchedule } from "../schedule/service.ts";
import { writeCsv } from "./csv.ts";
import { ReferenceIndex, REFERENCE_COLUMNS } from "./reference-index.ts";
import type { SheetEntry } from "./repository.ts";

const UNSCHEDULED_DIRECTORY = "Not scheduled";
/** File systems allow 255 bytes in a name, and a character takes up to four. */
const MAX_NAME_BYTES = 180;
const MIN_POSITION_DIGITS = 3;

interface Track {
  entry: SheetEntry;
  /** The path in the archive, without an extension. */
  path: string;
}

/** Opens one file at a time, so memory use does not grow with the size of the archive. */
export function createMusicArchive(
  context: Context,
  competition: Competition,
): Readable {
  const references = new ReferenceIndex(context, competition.id);
  const tracks = listTracks(context, competition, references);
  const archive = new ZipFile();
  const output = archive.outputStream as Readable;
  let openFile: ReadStream | undefined;
  archive.on("error", (error) => output.destroy(error));
  output.on("close", () => openFile?.destroy());

  archive.addBuffer(writeMissingList(tracks, references), "Missing music.csv");
  for (const { entry, path } of tracks) {
    const { musicFileId, musicExtension, musicByteCount } = entry;
    if (musicFileId === null || musicByteCount === null) continue;
    archive.addReadStreamLazy(
      `${path}.${musicExtension}`,
      // Audio is compressed already.
      { compress: false, size: musicByteCount },
      (callback) => {
        openFile = createReadStream(getFilePath(context, musicFileId));
        openFile.on("error", (error) => output.destroy(error));
        callback(null, openFile);
      },
    );
  }
  archive.end();
  return output;
}

/** A track without a file keeps its position, so the numbers match the running order. */
function listTracks(
  context: Context,
  competition: Competition,
  references: ReferenceIndex,
): Track[] {
  const { items } = getHostSchedule(
    context,
    competition.hostId,
    competition.id,
  );
  const performances = items.filter((item) => item.kind === "competitor");
  const scheduledIds = new Set(performances.map((item) => item.entryId));
  const scheduled = performances
    .filter((item) => item.status !== "cancelled")
    .map((item) => ({
      entry: references.getEntry(item.entryId) as SheetEntry,
      directoryName: toFileName(`${item.eventDay} ${item.stageName}`),
    }));
  const unscheduled = references.sections
    .flatMap((section) => references.getConfirmedEntries(section.id))
    .filter((entry) => !scheduledIds.has(entry.id))
    .map((entry) => ({ entry, directoryName: UNSCHEDULED_DIRECTORY }));

  const slots = [...scheduled, ...unscheduled];
  const digitCount = Math.max(MIN_POSITION_DIGITS, String(slots.length).length);
  const trackCountByDirectory = new Map<string, number>();
  return slots.map(({ entry, directoryName }) => {
    const position = (trackCountByDirectory.get(directoryName) ?? 0) + 1;
    trackCountByDirectory.set(directoryName, position);
    const section = references.getSection(entry.sectionId);
    const nameParts = [
      String(position).padStart(digitCount, "0"),
      section?.sectionNumber
        ? `Section ${section.sectionNumber}`
        : section?.name,
      entry.competitorNumber && `No ${entry.competitorNumber}`,
      entry.performerNames,
      entry.title,
    ];
    return {
      entry,
      path: `${directoryName}/${toFileName(nameParts.filter(Boolean).join(" - "))}`,
    };
  });
}

function writeMissingList(tracks: Track[], references: ReferenceIndex): Buffer {
  const records = tracks
    .filter(
      ({ entry }) =>
        entry.musicFileId === null &&
        references.getSection(entry.sectionId)?.requiresMusic,
    )
    .map(({ entry, path }) => ({
      ...references.writeEntry(entry.id),
      Email: entry.contactEmail,
      Track: path,
    }));
  return writeCsv({
    columns: [...Object.values(REFERENCE_COLUMNS), "Email", "Track"],
    records,
  });
}

/** Replaces what Windows or macOS forbids in a name, and cuts it between characters. */
function toFileName(text: string): string {
  const name = text.replace(/[\p{Cc}\s<>:"/\\|?*]+/gu, " ");
  const { read: fittingLength } = new TextEncoder().encodeInto(
    name,
    new Uint8Array(MAX_NAME_BYTES),
  );
  return name.slice(0, fittingLength).replace(/[. ]+$/, "");
}
