import { getDocumentAsync } from "expo-document-picker";
import type { FileTransfer, UploadRequest } from "@/lib/files/file-transfer";

export function createBrowserFileTransfer(): FileTransfer {
  const objectUrls: string[] = [];

  function createObjectUrl(blob: Blob): string {
    const url = URL.createObjectURL(blob);
    objectUrls.push(url);
    return url;
  }

  return {
    async pickFile(mimeTypes) {
      const { assets } = await getDocumentAsync({
        type: mimeTypes,
        base64: false,
      });
      const file = assets?.[0]?.file;
      return file
        ? { uri: createObjectUrl(file), name: file.name, byteCount: file.size }
        : null;
    },
    saveDataUrl: (dataUrl, name) => ({
      uri: dataUrl,
      name,
      byteCount: dataUrl.length,
    }),
    uploadFile,
    async shareFile({ name, contentType, content }) {
      const link = document.createElement("a");
      link.href = createObjectUrl(new Blob([content], { type: contentType }));
      link.download = name;
      link.click();
    },
    deleteCachedFiles: () =>
      objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
async function uploadFile({
  url,
  headers,
  file,
  fields,
  signal,
  onProgress,
}: UploadRequest): Promise<{ status: number; body: string }> {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append(
    "file",
    await (await fetch(file.uri, { signal })).blob(),
    file.name,
  );

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("POST", url);
    for (const [name, value] of Object.entries(headers))
      request.setRequestHeader(name, value);
    request.upload.onprogress = (event) =>
      onProgress(event.loaded / event.total);
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error("Network request failed"));
    request.onabort = () => reject(new Error("Request aborted"));
    signal.addEventListener("abort", () => request.abort());
    request.send(body);
  });
}
