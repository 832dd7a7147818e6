import { expect, test } from "vitest";
import {
  createTestHost,
  createTestUser,
} from "../../test/support/factories.ts";
import { createClient, startTestServer } from "../../test/support/server.ts";
import {
  createMusicFile,
  readFixture,
  uploadFixture,
} from "../../test/support/uploads.ts";

async function arrangeFile() {
  const server = await startTestServer();
  const user = createTestUser(server);
  return { server, user, file: await createMusicFile(user.client) };
}

test("returns the uploaded bytes after a restart", async () => {
  const { server, user, file } = await arrangeFile();
  await server.stop();
  const { url } = await startTestServer({
    dataDirectory: server.context.config.dataDirectory,
  });

  const response = await createClient(url, user.token).get(`/files/${file.id}`);

  expect(response.body.equals(readFixture("audio/pcm.wav"))).toBe(true);
});

test("serves a byte range", async () => {
  const { user, file } = await arrangeFile();

  const response = await user.client
    .get(`/files/${file.id}`)
    .set("Range", "bytes=8-11");

  expect(response.status).toBe(206);
  expect(response.body.toString()).toBe("WAVE");
});

test("refuses a range past the end", async () => {
  const { user, file } = await arrangeFile();

  const response = await user.client
    .get(`/files/${file.id}`)
    .set("Range", "bytes=9000000-");

  expect(response.status).toBe(416);
});

test("forbids caching", async () => {
  const { user, file } = await arrangeFile();

  const response = await user.client.get(`/files/${file.id}`);

  expect(response.headers["cache-control"]).toBe("no-store");
});

test("names the download with the extension of its content", async () => {
  const { user } = await arrangeFile();
  const upload = await uploadFixture(
    user.client,
    "music",
    "audio/m4a-renamed.MP3",
  );

  const response = await user.client.get(`/files/${upload.body.id}`);

  expect(response.headers["content-disposition"]).toMatch(/m4a-renamed\.m4a/);
});

test("hides a file from another user", async () => {
  const { server, file } = await arrangeFile();

  const response = await createTestUser(server).client.get(`/files/${file.id}`);

  expect(response.status).toBe(404);
});

test("hides an unattached file from a host", async () => {
  const { server, file } = await arrangeFile();

  const response = await createTestHost(server).client.get(
    `/host/files/${file.id}`,
  );

  expect(response.status).toBe(404);
});

test("lists only the account's uploads of one purpose", async () => {
  const { server, user, file } = await arrangeFile();
  await uploadFixture(user.client, "sheet_music", "documents/score.pdf");
  await createMusicFile(createTestUser(server).client);

  const response = await user.client.get("/files?purpose=music");

  expect(response.body.items).toEqual([file]);
});
