import { atom, useAtomValue } from "jotai";
import { ApiError } from "@/lib/api/errors";
import { editEntry } from "@/lib/entries/queries";
import type { LocalFile } from "@/lib/files/file-transfer";
import { uploadFile } from "@/lib/files/upload-file";
import type { Runtime } from "@/lib/runtime";
import { toastAtom } from "@/lib/toast";
import { FILE_SLOTS, type SlotPurpose } from "./slots";

export interface UploadTarget {
  entryId: string;
  purpose: SlotPurpose;
}

export interface Upload {
  file: LocalFile;
  controller: AbortController;
  fraction: number;
  /** Set once the server has the bytes, so that a retry only attaches the file. */
  storedFileId: string | null;
  error: Error | null;
}

/** Outside any screen, so that an upload continues while its owner moves on to the next entry. */
const uploadsAtom = atom<Record<string, Upload | undefined>>({});

function getUploadKey({ entryId, purpose }: UploadTarget): string {
  return `${entryId}:${purpose}`;
}

export function getUpload(
  { store }: Runtime,
  target: UploadTarget,
): Upload | undefined {
  return store.get(uploadsAtom)[getUploadKey(target)];
}

export function useUpload(target: UploadTarget | null): Upload | undefined {
  const uploads = useAtomValue(uploadsAtom);
  return target ? uploads[getUploadKey(target)] : undefined;
}

export function describeUploadProgress({ fraction, error }: Upload): string {
  if (error) return "Upload failed";
  return fraction < 1
    ? `Uploading ${Math.floor(fraction * 100)}%`
    : "Checking the file";
}

function setUpload(
  { store }: Runtime,
  target: UploadTarget,
  upload: Upload | undefined,
): void {
  store.set(uploadsAtom, (uploads) => ({
    ...uploads,
    [getUploadKey(target)]: upload,
  }));
}

export async function pickAndUpload(
  runtime: Runtime,
  target: UploadTarget,
): Promise<void> {
  let file: LocalFile | null;
  try {
    file = await runtime.adapters.fileTransfer.pickFile([
      ...FILE_SLOTS[target.purpose].mimeTypes,
    ]);
  } catch (error) {
    console.warn("fileTransfer.pickFile failed", error);
    return runtime.store.set(toastAtom, {
      message:
        "We couldn’t open that file. Save it to this phone, then try again.",
    });
  }
  if (file) await runUpload(runtime, target, { file, storedFileId: null });
}

export async function retryUpload(
  runtime: Runtime,
  target: UploadTarget,
): Promise<void> {
  const upload = getUpload(runtime, target);
  if (upload?.error) await runUpload(runtime, target, upload);
}

/** Stops a running upload, or dismisses a failed one. */
export function cancelUpload(runtime: Runtime, target: UploadTarget): void {
  const upload = getUpload(runtime, target);
  if (!upload) return;
  setUpload(runtime, target, undefined);
  upload.controller.abort();
}

export function cancelAllUploads({ store }: Runtime): void {
  const uploads = Object.values(store.get(uploadsAtom));
  store.set(uploadsAtom, {});
  for (const upload of uploads) upload?.controller.abort();
}

async function runUpload(
  runtime: Runtime,
  target: UploadTarget,
  { file, storedFileId }: Pick<Upload, "file" | "storedFileId">,
): Promise<void> {
  const controller = new AbortController();
  cancelUpload(runtime, target);
  setUpload(runtime, target, {
    file,
    storedFileId,
    controller,
    fraction: 0,
    error: null,
  });

  /** Returns false, and changes nothing, once this attempt was cancelled or replaced. */
  function updateUpload(changes: Partial<Upload>): boolean {
    const upload = getUpload(runtime, target);
    if (upload?.controller !== controller) return false;
    setUpload(runtime, target, { ...upload, ...changes });
    return true;
  }

  async function sendFile(): Promise<string> {
    const limit = FILE_SLOTS[target.purpose].maxByteCount;
    if (file.byteCount > limit) {
      throw new ApiError(
        "file_too_large",
        `file must be at most ${limit} bytes, received ${file.byteCount}`,
        { limit },
      );
    }
    const storedFile = await uploadFile(runtime, {
      purpose: target.purpose,
      file,
      controller,
      onProgress: (fraction) => updateUpload({ fraction }),
    });
    return storedFile.id;
  }

  try {
    const fileId = storedFileId ?? (await sendFile());
    if (!updateUpload({ storedFileId: fileId, fraction: 1 })) return;
    await editEntry(runtime, target.entryId, {
      [FILE_SLOTS[target.purpose].idField]: fileId,
    });
    setUpload(runtime, target, undefined);
  } catch (error) {
    if (!updateUpload({ error: error as Error })) return;
    // The entry may no longer be on screen.
    runtime.store.set(toastAtom, { message: `${file.name} wasn’t uploaded` });
  }
}
