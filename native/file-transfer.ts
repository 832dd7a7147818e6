import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { FileTransfer } from "@/lib/files/file-transfer";

const TRANSFER_DIRECTORY = "transfers";
/** Where expo-document-picker puts its copies, on both platforms. */
const PICKER_DIRECTORY = "DocumentPicker";

export function createFileTransfer(): FileTransfer {
  return {
    async pickFile(mimeTypes) {
      const { assets } = await getDocumentAsync({
        type: mimeTypes,
        copyToCacheDirectory: true,
      });
      const asset = assets?.[0];
      if (!asset) return null;
      // Some providers report no size, but the copy always has one.
      return {
        uri: asset.uri,
        name: asset.name,
        byteCount: new File(asset.uri).size,
      };
    },

    saveDataUrl(dataUrl, name) {
      const file = createCacheFile(name);
      file.write(dataUrl.slice(dataUrl.indexOf(",") + 1), {
        encoding: "base64",
      });
      return { uri: file.uri, name, byteCount: file.size };
    },

    uploadFile({ url, headers, file, fields, signal, onProgress }) {
      return new File(file.uri).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: "file",
        parameters: fields,
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
      });
    },

    // The file stays in the cache, since on Android the receiving app reads it after this resolves.
    async shareFile({ name, contentType, content }) {
      const file = createCacheFile(name);
      file.write(content);
      await shareAsync(file.uri, { mimeType: contentType, dialogTitle: name });
    },

    deleteCachedFiles() {
      for (const name of [TRANSFER_DIRECTORY, PICKER_DIRECTORY]) {
        const directory = new Directory(Paths.cache, name);
        if (directory.exists) directory.delete();
      }
    },
  };
}

function createCacheFile(name: string): File {
  const file = new File(Paths.cache, TRANSFER_DIRECTORY, name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}
