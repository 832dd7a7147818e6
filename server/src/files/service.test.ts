import { writeFile } from "node:fs/promises";
import { expect, test } from "vitest";
import { createTestUser } from "../../test/support/factories.ts";
import { startTestServer } from "../../test/support/server.ts";
import {
  createMusicFile,
  listStoredContent,
  uploadFixture,
} from "../../test/support/uploads.ts";
import { createFile } from "./creation.ts";
import { MAX_BYTES_PER_ACCOUNT } from "./limits.ts";
import { deleteFileData } from "./service.ts";

test("cleanup removes the content of an upload that never finished", async () => {
  const server = await startTestServer();
  const owner = { userId: createTestUser(server).id };
  // The promise never settles, as when the process is killed during the write.
  void createFile(server.context, owner, async (temporaryPath) => {
    await writeFile(temporaryPath, "partial");
    return new Promise(() => {});
  });
  await expect.poll(() => listStoredContent(server)).toHaveLength(1);

  await server.advanceClock(24 * 60);

  expect(listStoredContent(server)).toEqual([]);
});

test("deleting an account's files keeps other accounts' files", async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  await createMusicFile(user.client);
  const otherFile = await createMusicFile(createTestUser(server).client);

  deleteFileData(server.context, user.id);

  await expect.poll(() => listStoredContent(server)).toEqual([otherFile.id]);
});

test("an upload that was never attached stops counting against the quota after 30 days", async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  await createMusicFile(user.client);
  server.context.database.run("UPDATE files SET byteCount = :byteCount", {
    byteCount: MAX_BYTES_PER_ACCOUNT,
  });
  await uploadFixture(user.client, "music", "audio/pcm.wav").expect(413);

  await server.advanceClock(30 * 24 * 60);

  await uploadFixture(user.client, "music", "audio/pcm.wav").expect(201);
});
