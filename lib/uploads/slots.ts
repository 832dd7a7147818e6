import { describeError } from "@/lib/api/error-messages";
import { hasErrorCode } from "@/lib/api/errors";
import { UploadStalledError } from "@/lib/files/upload-file";

const MEGABYTE = 1_048_576;

/** The files that an entry can hold, by upload purpose. */
export const FILE_SLOTS = {
  music: {
    heading: "Music",
    label: "music",
    icon: "music",
    kinds: "Audio",
    mimeTypes: ["audio/*"],
    maxByteCount: 50 * MEGABYTE,
    fileField: "music",
    idField: "musicFileId",
  },
  sheet_music: {
    heading: "Sheet music",
    label: "sheet music",
    icon: "sheetMusic",
    kinds: "A PDF or a photo",
    mimeTypes: ["application/pdf", "image/*"],
    maxByteCount: 20 * MEGABYTE,
    fileField: "sheetMusic",
    idField: "sheetMusicFileId",
  },
} as const;

export type SlotPurpose = keyof typeof FILE_SLOTS;

/** `31 KB` or `4.2 MB`. Rounds up, so that a file over a limit never reads as the limit. */
export function formatByteCount(byteCount: number): string {
  if (byteCount < MEGABYTE) return `${Math.ceil(byteCount / 1024)} KB`;
  return `${Math.ceil((byteCount / MEGABYTE) * 10) / 10} MB`;
}

export function describeUploadError(error: Error): string {
  if (error instanceof UploadStalledError) {
    return "The upload stopped because the connection is too slow. Try again with a better signal.";
  }
  if (hasErrorCode(error, "file_too_large")) {
    return `That file is too large. The limit is ${formatByteCount(Number(error.details.limit))}.`;
  }
  if (hasErrorCode(error, "file_not_audio") && error.details.hasVideo) {
    return "That’s a video, not an audio file. Save its sound as an MP3 or M4A first.";
  }
  if (hasErrorCode(error, "unauthenticated")) {
    return "You were signed out before this upload finished.";
  }
  return describeError(error);
}

/** False when the file itself was refused, so that sending it again cannot succeed. */
export function canRetryUpload(error: Error): boolean {
  return !hasErrorCode(
    error,
    "file_too_large",
    "file_empty",
    "file_not_audio",
    "file_type_unsupported",
  );
}
