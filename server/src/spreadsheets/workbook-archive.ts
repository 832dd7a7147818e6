import { buffer } from "node:stream/consumers";
import { fromBufferPromise, type Entry } from "yauzl";
import { ZipFile } from "yazl";
import { ApiError, assertWithinLimit } from "../http/errors.ts";
import { createFileError } from "./issues.ts";

const MAX_UNPACKED_BYTES = 150 * 1024 * 1024;
const XML_PART_PATTERN = /\.(xml|rels)$/;
const ERROR_TYPE_ATTRIBUTE = ' t="e"';
const ERROR_CELL_PATTERN = /(<(?:\w+:)?c\b[^<>]*) t="e"/g;

export function createUnreadableWorkbookError(): ApiError {
  return createFileError(
    "The file is damaged, too large once unpacked, or not an .xlsx workbook. Save it again as .xlsx or CSV UTF-8",
  );
}

/**
 * Checks the unpacked size, and returns the workbook with its error cells, such as `#REF!`, as text
 * cells. read-excel-file has no size limit, and reads an error cell as empty.
 */
export async function prepareWorkbook(content: Buffer): Promise<Buffer> {
  const parts = await unpackXmlParts(content).catch((error: unknown) => {
    throw error instanceof ApiError ? error : createUnreadableWorkbookError();
  });
  if (![...parts.values()].some((xml) => xml.includes(ERROR_TYPE_ATTRIBUTE)))
    return content;

  const archive = new ZipFile();
  for (const [path, xml] of parts) {
    // Latin-1 maps each byte to one character, so the other bytes stay as they are.
    const text = xml
      .toString("latin1")
      .replace(ERROR_CELL_PATTERN, '$1 t="str"');
    archive.addBuffer(Buffer.from(text, "latin1"), path);
  }
  archive.end();
  return buffer(archive.outputStream);
}

/** yauzl stops at a part that is larger than it declares, so the declared sizes can be trusted. */
async function unpackXmlParts(content: Buffer): Promise<Map<string, Buffer>> {
  const archive = await fromBufferPromise(content);
  const entries: Entry[] = [];
  for await (const entry of archive.eachEntry()) {
    if (XML_PART_PATTERN.test(entry.fileName)) entries.push(entry);
  }
  assertWithinLimit(
    "unpackedWorkbookBytes",
    entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0),
    MAX_UNPACKED_BYTES,
  );

  const parts = new Map<string, Buffer>();
  for (const entry of entries) {
    const stream = await archive.openReadStreamPromise(entry);
    parts.set(entry.fileName, await buffer(stream));
  }
  return parts;
}
