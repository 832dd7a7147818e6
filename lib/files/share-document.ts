import { useMutation } from "@tanstack/react-query";
import { describeError } from "@/lib/api/error-messages";
import { ApiError } from "@/lib/api/errors";
import { useRuntime, type Runtime } from "@/lib/runtime";
import { useShowToast } from "@/lib/toast";
import { authoriseRequest } from "./authorisation";
import type { DownloadedFile } from "./file-transfer";

const DOWNLOAD_TIMEOUT_MS = 120_000;
/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_BASE_NAME_LENGTH = 60;

interface DocumentRequest {
  /** A path on the server, such as `/orders/1/invoice.pdf`. */
  path: string;
  /** With its extension, by which iOS identifies the type. */
  fileName: string;
}

/** Downloads the latest version of a document and opens the share sheet. A failure shows a toast. */
export function useShareDocument(): {
  shareDocument(request: DocumentRequest): void;
  isSharing: boolean;
} {
  const runtime = useRuntime();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    async mutationFn(request: DocumentRequest) {
      const file = await downloadDocument(runtime, request);
      await runtime.adapters.fileTransfer.shareFile(file);
    },
    onError: (error) => showToast({ message: describeError(error) }),
  });
  return { shareDocument: mutate, isSharing: isPending };
}

export async function downloadDocument(
  runtime: Runtime,
  { path, fileName }: DocumentRequest,
): Promise<DownloadedFile> {
  const { url, headers, handleRefusal } = authoriseRequest(runtime, path);
  try {
    const response = await fetch(url, {
      headers: { ...headers, "Cache-Control": "no-cache" },
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
    const [contentType = ""] = (
      response.headers.get("Content-Type") ?? ""
    ).split(";");
    // A Wi-Fi login page answers 200 with HTML.
    if (!response.ok || contentType === "text/html")
      throw handleRefusal(response.status, await response.text());
    const content = new Uint8Array(await response.arrayBuffer());
    return { name: sanitiseFileName(fileName), contentType, content };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      "server_unreachable",
      `Download of ${path} failed: ${String(error)}`,
    );
  }
}

/** Names come from titles and competition names, which can hold path and URL syntax. */
function sanitiseFileName(fileName: string): string {
  const extension = /\.\w+$/.exec(fileName)?.[0] ?? "";
  const baseName = fileName
    .slice(0, fileName.length - extension.length)
    .replace(/[\s\\/:*?"<>|%#]+/g, " ");
  return (
    [...baseName].slice(0, MAX_BASE_NAME_LENGTH).join("").trim() + extension
  );
}
