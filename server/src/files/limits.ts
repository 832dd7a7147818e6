import { ApiError } from "../http/errors.ts";
import type { FilePurpose } from "./schemas.ts";

const MEGABYTE = 1_048_576;

export const MAX_BYTES_PER_ACCOUNT = 20 * 1024 * MEGABYTE;

export const MAX_BYTES_BY_PURPOSE: Record<FilePurpose, number> = {
  music: 50 * MEGABYTE,
  sheet_music: 20 * MEGABYTE,
  signature: 2 * MEGABYTE,
  poster: 10 * MEGABYTE,
  judge_audio: 50 * MEGABYTE,
  report: 20 * MEGABYTE,
};

export function createTooLargeError(limit: number): ApiError {
  return new ApiError("file_too_large", `file must be at most ${limit} bytes`, {
    limit,
  });
}
