import { readFileSync } from "node:fs";
import path from "node:path";
import type {
  DownloadedFile,
  LocalFile,
  UploadRequest,
} from "@/lib/files/file-transfer";
import { getUploadFixturePath } from "../../support/upload-fixtures";

const BOUNDARY = "sidestage-test-boundary";

/** The Jest presets replace FormData with React Native's, which Node's fetch cannot send. */
function encodeMultipart(fields: Record<string, string>, content: Buffer) {
  const partStart = `--${BOUNDARY}\r\nContent-Disposition: form-data; name=`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${partStart}"${name}"\r\n\r\n${value}\r\n`,
  );
  return Buffer.concat([
    Buffer.from(
      `${fieldParts.join("")}${partStart}"file"; filename="copy"\r\n\r\n`,
    ),
    content,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

/** Uploads over real HTTP, picks what `chooseFixture` named, and records what is shared. */
export function createNodeFileTransfer() {
  const contentByUri = new Map<string, Buffer>();
  const sharedFiles: DownloadedFile[] = [];
  let chosenFile: LocalFile | null = null;

  function addFile(name: string, content: Buffer) {
    const uri = `memory://${contentByUri.size}`;
    contentByUri.set(uri, content);
    return { uri, name, byteCount: content.length };
  }

  return {
    sharedFiles,
    chooseFixture(relativePath: string, overrides: Partial<LocalFile> = {}) {
      const content = readFileSync(getUploadFixturePath(relativePath));
      chosenFile = {
        ...addFile(path.basename(relativePath), content),
        ...overrides,
      };
    },
    pickFile: async () => chosenFile,
    saveDataUrl: (dataUrl: string, name: string) =>
      addFile(name, Buffer.from(dataUrl.split(",")[1], "base64")),
    async uploadFile({
      url,
      headers,
      file,
      fields,
      signal,
      onProgress,
    }: UploadRequest) {
      const response = await fetch(url, {
        method: "POST",
        headers: {
          ...headers,
          "Content-Type": `multipart/form-data; boundary=${BOUNDARY}`,
        },
        body: encodeMultipart(fields, contentByUri.get(file.uri)),
        signal,
      });
      onProgress(1);
      return { status: response.status, body: await response.text() };
    },
    shareFile: async (file: DownloadedFile) => void sharedFiles.push(file),
    deleteCachedFiles: () => contentByUri.clear(),
  };
}
