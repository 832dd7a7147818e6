import fs from "node:fs";
import { request as createRequest } from "node:http";
import { Writable } from "node:stream";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import {
  createTestHost,
  createTestUser,
} from "../../test/support/factories.ts";
import { startTestServer } from "../../test/support/server.ts";
import {
  createMusicFile,
  listFixtures,
  listStoredContent,
  readFixture,
  uploadFixture,
} from "../../test/support/uploads.ts";

const MEGABYTE = 1_048_576;

async function arrangeUser() {
  const server = await startTestServer({
    environment: { LOG_LEVEL: "silent" },
  });
  return { server, user: createTestUser(server) };
}

function uploadPaddedFixture(client, purpose, relativePath, byteCount) {
  const content = Buffer.concat([readFixture(relativePath)], byteCount);
  return client
    .post("/files")
    .field("purpose", purpose)
    .attach("file", content, "padded");
}

/** Sends the headers and the start of a file, and leaves the request open. */
function startUpload(server, user, contentLength) {
  const request = createRequest(`${server.url}/files`, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${user.token}`,
      "Content-Type": "multipart/form-data; boundary=boundary",
      "Content-Length": contentLength,
    },
  });
  const outcome = new Promise((resolve) => {
    request.on("response", (response) => resolve(response.statusCode));
    request.on("error", resolve);
  });
  request.write(
    '--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.wav"\r\n\r\n',
  );
  request.write(readFixture("audio/pcm.wav"));
  onTestFinished(() => void request.destroy());
  return { request, outcome };
}

describe("music", () => {
  test.each(listFixtures("audio"))("accepts %s", async (fixture) => {
    const { user } = await arrangeUser();

    const response = await uploadFixture(user.client, "music", fixture);

    expect(response.body.durationSeconds).toBeCloseTo(2, 0);
  });

  test.each([
    ["not-audio/empty.mp3", "file_empty"],
    ["not-audio/text.mp3", "file_not_audio"],
    ["not-audio/text-utf16.mp3", "file_not_audio"],
    ["not-audio/random.mp3", "file_not_audio"],
    ["not-audio/truncated.m4a", "file_not_audio"],
    ["not-audio/photo.jpg", "file_not_audio"],
    ["not-audio/video.mp4", "file_not_audio"],
  ])("refuses %s with %s", async (fixture, expectedCode) => {
    const { server, user } = await arrangeUser();

    const response = await uploadFixture(user.client, "music", fixture);

    expect(response.body.code).toBe(expectedCode);
    expect(listStoredContent(server)).toEqual([]);
  });

  test("takes the type from the content, not the name", async () => {
    const { user } = await arrangeUser();

    const response = await uploadFixture(
      user.client,
      "music",
      "audio/m4a-renamed.MP3",
    );

    expect(response.body.contentType).toBe("audio/mp4");
  });

  test("keeps macrons and emoji in the name", async () => {
    const { user } = await arrangeUser();

    const response = await uploadFixture(
      user.client,
      "music",
      "audio/Pōkarekare 🎵.mp3",
    );

    expect(response.body.name).toBe("Pōkarekare 🎵.mp3");
  });

  test("prefers the name field to the part's filename", async () => {
    const { user } = await arrangeUser();

    const response = await uploadFixture(
      user.client,
      "music",
      "audio/pcm.wav",
    ).field("name", "River\r\nSong.wav");

    expect(response.body.name).toBe("River Song.wav");
  });
});

describe("sheet music", () => {
  test.each([
    ["score.pdf", "application/pdf"],
    ["score.jpg", "image/jpeg"],
    ["score.png", "image/png"],
    ["score.heic", "image/heic"],
  ])("accepts %s as %s", async (fileName, expectedContentType) => {
    const { user } = await arrangeUser();

    const response = await uploadFixture(
      user.client,
      "sheet_music",
      `documents/${fileName}`,
    );

    expect(response.body.contentType).toBe(expectedContentType);
  });

  test("refuses audio", async () => {
    const { user } = await arrangeUser();

    const response = await uploadFixture(
      user.client,
      "sheet_music",
      "audio/pcm.wav",
    );

    expect(response.body.code).toBe("file_type_unsupported");
  });
});

describe("limits", () => {
  test.each([
    ["music", 50 * MEGABYTE, 201, "audio/pcm.wav"],
    ["music", 50 * MEGABYTE + 1, 413, "audio/pcm.wav"],
    ["sheet_music", 20 * MEGABYTE, 201, "documents/score.pdf"],
    ["sheet_music", 20 * MEGABYTE + 1, 413, "documents/score.pdf"],
    ["signature", 2 * MEGABYTE, 201, "documents/signature.png"],
    ["signature", 2 * MEGABYTE + 1, 413, "documents/signature.png"],
  ])(
    "answers %s of %i bytes with %i",
    async (purpose, byteCount, expectedStatus, fixture) => {
      const { user } = await arrangeUser();

      const response = await uploadPaddedFixture(
        user.client,
        purpose,
        fixture,
        byteCount,
      );

      expect(response.status).toBe(expectedStatus);
    },
  );

  test("refuses an oversize Content-Length before the body arrives", async () => {
    const { server, user } = await arrangeUser();

    const { outcome } = startUpload(server, user, 500 * MEGABYTE);

    expect(await outcome).toBe(413);
  });

  test.each([
    [0, 201],
    [1, 413],
  ])(
    "answers an upload that ends %i bytes past 20 GB with %i",
    async (excessByteCount, expectedStatus) => {
      const { server, user } = await arrangeUser();
      const file = await createMusicFile(user.client);
      server.context.database.run("UPDATE files SET byteCount = :byteCount", {
        byteCount: 20 * 1024 * MEGABYTE - file.byteCount + excessByteCount,
      });

      const response = await uploadFixture(
        user.client,
        "music",
        "audio/pcm.wav",
      );

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe("faults", () => {
  test("an aborted upload leaves no file", async () => {
    const { server, user } = await arrangeUser();
    const { request } = startUpload(server, user, MEGABYTE);
    await expect.poll(() => listStoredContent(server)).toHaveLength(1);

    request.destroy();

    await expect.poll(() => listStoredContent(server)).toEqual([]);
  });

  test("a full disk is reported as storage_failed", async () => {
    const { user } = await arrangeUser();
    const diskError = Object.assign(new Error("no space left on device"), {
      code: "ENOSPC",
      syscall: "write",
    });
    const spy = vi
      .spyOn(fs, "createWriteStream")
      .mockReturnValue(
        new Writable({ write: (_chunk, _encoding, done) => done(diskError) }),
      );
    onTestFinished(() => spy.mockRestore());

    const response = await uploadFixture(user.client, "music", "audio/pcm.wav");

    expect(response.body.code).toBe("storage_failed");
  });

  test.each([
    ["application/json", "{}"],
    ["multipart/form-data", "no boundary"],
    ["multipart/form-data; boundary=boundary", "--boundary\r\ntruncated"],
  ])("refuses a malformed %s body", async (contentType, body) => {
    const { user } = await arrangeUser();

    const response = await user.client
      .post("/files")
      .set("Content-Type", contentType)
      .send(body);

    expect(response.body.code).toBe("validation_failed");
  });
});

describe("purposes", () => {
  test("a user cannot upload judge audio", async () => {
    const { user } = await arrangeUser();

    const response = await uploadFixture(
      user.client,
      "judge_audio",
      "audio/pcm.wav",
    );

    expect(response.body.code).toBe("validation_failed");
  });

  test("a host can upload judge audio", async () => {
    const { server } = await arrangeUser();

    const response = await uploadFixture(
      createTestHost(server).client,
      "judge_audio",
      "audio/pcm.wav",
      "/host/files",
    );

    expect(response.status).toBe(201);
  });
});
