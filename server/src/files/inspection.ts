import { fileTypeFromFile } from "file-type";
import { parseFile, type IFormat } from "music-metadata";
import { ApiError } from "../http/errors.ts";
import type { FilePurpose, StoredFile } from "./schemas.ts";

type FileType = Pick<
  StoredFile,
  "contentType" | "extension" | "durationSeconds"
>;

/** A few bytes of any file can pass for one MPEG frame. */
const MIN_DURATION_SECONDS = 1;
/** 50 MB of audio parses in about a second, but a search for frames in 0xFF bytes takes minutes. */
const PARSE_TIMEOUT_MS = 15_000;

/** Matched against music-metadata's `format.container`, which for MP4 lists the brands. */
const AUDIO_CONTAINERS = [
  { pattern: /^MPEG$/, contentType: "audio/mpeg", extension: "mp3" },
  { pattern: /^ADTS/, contentType: "audio/aac", extension: "aac" },
  { pattern: /^(WAVE|RF64|BW64)/, contentType: "audio/wav", extension: "wav" },
  { pattern: /^AIFF/, contentType: "audio/aiff", extension: "aiff" },
  { pattern: /^FLAC/, contentType: "audio/flac", extension: "flac" },
  { pattern: /^Ogg/, contentType: "audio/ogg", extension: "ogg" },
  { pattern: /^EBML/, contentType: "audio/webm", extension: "webm" },
  { pattern: /^ASF/, contentType: "audio/x-ms-wma", extension: "wma" },
  { pattern: /^CAF/, contentType: "audio/x-caf", extension: "caf" },
  { pattern: /^AMR/, contentType: "audio/amr", extension: "amr" },
  {
    pattern: /M4[AB]|mp4|iso|3g[p2]|qt|dash/,
    contentType: "audio/mp4",
    extension: "m4a",
  },
];

/** file-type's names for the formats that each purpose accepts. */
const DOCUMENT_EXTENSIONS = {
  sheet_music: ["pdf", "jpg", "png", "heic", "webp", "avif", "gif", "tif"],
  signature: ["png", "jpg"],
  poster: ["jpg", "png", "webp"],
  report: ["pdf"],
};

/** Identifies a file by its content, or refuses it when the type does not suit `purpose`. */
export function inspectFile(
  filePath: string,
  purpose: FilePurpose,
): Promise<FileType> {
  if (purpose === "music" || purpose === "judge_audio") {
    return inspectAudio(filePath);
  }
  return inspectDocument(filePath, DOCUMENT_EXTENSIONS[purpose]);
}

async function inspectAudio(filePath: string): Promise<FileType> {
  const format = await readAudioFormat(filePath);
  const container = AUDIO_CONTAINERS.find(({ pattern }) =>
    pattern.test(format.container ?? ""),
  );
  const durationSeconds = format.duration ?? 0;
  const isAudioOnly = format.hasAudio && format.codec && !format.hasVideo;
  const hasDuration =
    Number.isFinite(durationSeconds) && durationSeconds >= MIN_DURATION_SECONDS;
  if (!container || !isAudioOnly || !hasDuration) {
    throw new ApiError(
      "file_not_audio",
      `file must hold an audio track of at least ${MIN_DURATION_SECONDS} second and no video track`,
      { hasVideo: format.hasVideo === true },
    );
  }
  return {
    contentType: container.contentType,
    extension: container.extension,
    durationSeconds: Math.round(durationSeconds * 100) / 100,
  };
}

async function readAudioFormat(filePath: string): Promise<IFormat> {
  try {
    const options = {
      duration: true,
      skipCovers: true,
      signal: AbortSignal.timeout(PARSE_TIMEOUT_MS),
    };
    return (await parseFile(filePath, options)).format;
  } catch (error) {
    if (isSystemError(error)) throw error;
    throw new ApiError("file_not_audio", "file is not readable as audio", {
      hasVideo: false,
    });
  }
}

async function inspectDocument(
  filePath: string,
  acceptedExtensions: string[],
): Promise<FileType> {
  // file-type throws on some truncated containers.
  const type = await fileTypeFromFile(filePath).catch((error: unknown) => {
    if (isSystemError(error)) throw error;
    return undefined;
  });
  if (!type || !acceptedExtensions.includes(type.ext)) {
    throw new ApiError(
      "file_type_unsupported",
      `file must be one of ${acceptedExtensions.join(", ")}, received ${type?.ext ?? "an unknown type"}`,
      { acceptedExtensions },
    );
  }
  return { contentType: type.mime, extension: type.ext, durationSeconds: null };
}

/** True for an error from the operating system, as opposed to one about the content. */
export function isSystemError(error: unknown): boolean {
  return error instanceof Error && "syscall" in error;
}
