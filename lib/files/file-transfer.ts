export interface LocalFile {
  uri: string;
  name: string;
  byteCount: number;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
}

export interface UploadRequest extends RemoteFile {
  /** Sent as the multipart part `file`, after `fields`. */
  file: LocalFile;
  fields: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface DownloadedFile {
  name: string;
  contentType: string;
  content: Uint8Array<ArrayBuffer>;
}

export interface FileTransfer {
  /** Resolves to null when the picker is dismissed. */
  pickFile(mimeTypes: string[]): Promise<LocalFile | null>;
  /** Saves a base64 data URL as a file that can be uploaded. */
  saveDataUrl(dataUrl: string, name: string): LocalFile;
  /** Resolves on any HTTP status. Rejects on a network failure or an abort. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
  shareFile(file: DownloadedFile): Promise<void>;
  /** Deletes the copies that picking, saving and sharing leave on the device. */
  deleteCachedFiles(): void;
}
