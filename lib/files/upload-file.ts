import { ApiError } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import type { Runtime } from "@/lib/runtime";
import { authoriseRequest } from "./authorisation";
import type { LocalFile } from "./file-transfer";

const STALL_TIMEOUT_SECONDS = 45;

export class UploadStalledError extends Error {}

interface UploadOptions {
  purpose: Schemas["FilePurpose"];
  file: LocalFile;
  controller?: AbortController;
  onProgress?(fraction: number): void;
}

/** Stores `file` on the server. Aborts, and rejects with UploadStalledError, when progress stops. */
export async function uploadFile(
  runtime: Runtime,
  {
    purpose,
    file,
    controller = new AbortController(),
    onProgress,
  }: UploadOptions,
): Promise<Schemas["StoredFile"]> {
  const { url, headers, handleRefusal } = authoriseRequest(runtime, "/files");
  // Ticks are counted, not elapsed time: iOS keeps uploading while the app and its timers are suspended.
  let idleSeconds = 0;
  const stallTimer = setInterval(() => {
    idleSeconds += 1;
    if (idleSeconds >= STALL_TIMEOUT_SECONDS) controller.abort();
  }, 1000);

  try {
    const { status, body } = await runtime.adapters.fileTransfer.uploadFile({
      url,
      headers,
      file,
      // The picker's copy of the file has a generated name.
      fields: { purpose, name: file.name },
      signal: controller.signal,
      onProgress(fraction) {
        idleSeconds = 0;
        onProgress?.(fraction);
      },
    });
    if (status !== 201) throw handleRefusal(status, body);
    return JSON.parse(body) as Schemas["StoredFile"];
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if (idleSeconds >= STALL_TIMEOUT_SECONDS) {
      throw new UploadStalledError(
        `No progress for ${STALL_TIMEOUT_SECONDS} seconds`,
      );
    }
    throw new ApiError("server_unreachable", `Upload failed: ${String(error)}`);
  } finally {
    clearInterval(stallTimer);
  }
}
