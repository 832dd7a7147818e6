import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths, UploadType } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createFileTransfer } from "./file-transfer";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const fileTransfer = createFileTransfer();

function createPickedCopy() {
  const copy = new File(Paths.cache, "DocumentPicker", "copy.mp3");
  copy.create({ intermediates: true, overwrite: true });
  copy.write("12345");
  return copy;
}

function shareReport(text) {
  return fileTransfer.shareFile({
    name: "Report.pdf",
    contentType: "application/pdf",
    content: new TextEncoder().encode(text),
  });
}

test("measures a picked file whose provider reports no size", async () => {
  const { uri } = createPickedCopy();
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: "River Song.mp3" }],
  });

  expect(await fileTransfer.pickFile(["audio/*"])).toEqual({
    uri,
    name: "River Song.mp3",
    byteCount: 5,
  });
});

test("returns null when the picker is dismissed", async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await fileTransfer.pickFile(["audio/*"])).toBeNull();
});

test("saves the decoded content of a data URL", async () => {
  const { uri } = fileTransfer.saveDataUrl(
    "data:image/png;base64,aW5r",
    "signature.png",
  );

  expect(await new File(uri).text()).toBe("ink");
});

test("uploads as multipart, and reports progress as a fraction", async () => {
  const upload = jest
    .spyOn(File.prototype, "upload")
    .mockImplementation(async (_url, { onProgress }) => {
      onProgress({ bytesSent: 25, totalBytes: 100 });
    });
  const request = {
    headers: { Authorization: "Bearer token" },
    signal: new AbortController().signal,
  };
  const onProgress = jest.fn();

  await fileTransfer.uploadFile({
    ...request,
    url: "https://sidestage.example/files",
    file: createPickedCopy(),
    fields: { purpose: "music" },
    onProgress,
  });

  expect(upload.mock.calls[0][1]).toMatchObject({
    ...request,
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    parameters: { purpose: "music" },
  });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test("shares the new content when a name is shared twice", async () => {
  await shareReport("version 1");

  await shareReport("version 2");

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(uri).text()).toBe("version 2");
});

test("deletes picked and shared copies", async () => {
  createPickedCopy();
  await shareReport("private");

  fileTransfer.deleteCachedFiles();

  expect(new Directory(Paths.cache).list()).toEqual([]);
});
