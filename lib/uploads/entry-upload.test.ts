import { UploadStalledError } from "@/lib/files/upload-file";
import { createSignedInRuntime } from "@/test/support/runtime";
import {
  cancelUpload,
  getUpload,
  pickAndUpload,
  retryUpload,
} from "./entry-upload";
import { describeUploadError } from "./slots";

const TARGET = { entryId: "entry", purpose: "music" };
const MAX_BYTE_COUNT = 50 * 1_048_576;

function waitForAbort({ signal }) {
  return new Promise((_resolve, reject) =>
    signal.addEventListener("abort", () => reject(new Error("aborted"))),
  );
}

function arrangeUpload(byteCount = 1000) {
  const uploadFile = jest.fn(async () => ({
    status: 201,
    body: '{"id":"file"}',
  }));
  const pickFile = async () => ({
    uri: "file:///song.mp3",
    name: "song.mp3",
    byteCount,
  });
  const runtime = createSignedInRuntime({
    fileTransfer: { pickFile, uploadFile },
  });
  const patchEntry = jest
    .spyOn(runtime.api, "PATCH")
    .mockResolvedValue({ data: { id: "entry" } });
  return { runtime, uploadFile, patchEntry };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("attaches a file of exactly 50 MB", async () => {
  const { runtime, patchEntry } = arrangeUpload(MAX_BYTE_COUNT);

  await pickAndUpload(runtime, TARGET);

  expect(patchEntry.mock.calls[0][1].body).toEqual({ musicFileId: "file" });
});

test("refuses a file one byte over 50 MB without sending it", async () => {
  const { runtime, uploadFile } = arrangeUpload(MAX_BYTE_COUNT + 1);

  await pickAndUpload(runtime, TARGET);

  expect(describeUploadError(getUpload(runtime, TARGET).error)).toBe(
    "That file is too large. The limit is 50 MB.",
  );
  expect(uploadFile).not.toHaveBeenCalled();
});

test("stops an upload after 45 seconds without progress", async () => {
  const { runtime, uploadFile } = arrangeUpload();
  uploadFile.mockImplementation(waitForAbort);
  void pickAndUpload(runtime, TARGET);

  await jest.advanceTimersByTimeAsync(45_000);

  expect(getUpload(runtime, TARGET).error).toBeInstanceOf(UploadStalledError);
});

test("keeps a slow upload that is making progress", async () => {
  const { runtime, uploadFile } = arrangeUpload();
  uploadFile.mockImplementation((request) => {
    setInterval(() => request.onProgress(0.5), 30_000);
    return waitForAbort(request);
  });
  void pickAndUpload(runtime, TARGET);

  await jest.advanceTimersByTimeAsync(300_000);

  expect(getUpload(runtime, TARGET)).toMatchObject({
    fraction: 0.5,
    error: null,
  });
});

test("cancelling aborts the request and reports no error", async () => {
  const { runtime, uploadFile } = arrangeUpload();
  uploadFile.mockImplementation(waitForAbort);
  const uploading = pickAndUpload(runtime, TARGET);
  await jest.advanceTimersByTimeAsync(1000);

  cancelUpload(runtime, TARGET);
  await uploading;

  expect(getUpload(runtime, TARGET)).toBeUndefined();
});

test("a retry after a failure to attach does not send the file again", async () => {
  const { runtime, uploadFile, patchEntry } = arrangeUpload();
  patchEntry.mockRejectedValueOnce(new TypeError("Network request failed"));
  await pickAndUpload(runtime, TARGET);

  await retryUpload(runtime, TARGET);

  expect([uploadFile.mock.calls.length, patchEntry.mock.calls.length]).toEqual([
    1, 2,
  ]);
});
