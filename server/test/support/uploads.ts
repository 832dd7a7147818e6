import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { getFileDirectory } from "../../src/files/storage.ts";
import type { Client, TestServer } from "./server.ts";

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, "../fixtures/uploads");

export function readFixture(relativePath: string) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, relativePath));
}

export function listFixtures(directory: string) {
  return readdirSync(path.join(FIXTURE_DIRECTORY, directory)).map(
    (fileName) => `${directory}/${fileName}`,
  );
}

/** Posts a fixture as a multipart body, and returns the response. */
export function uploadFixture(
  client: Client,
  purpose: string,
  relativePath: string,
  route = "/files",
) {
  return client
    .post(route)
    .field("purpose", purpose)
    .attach("file", readFixture(relativePath), path.basename(relativePath));
}

/** Uploads a 2-second track, and returns its record. */
export async function createMusicFile(client: Client) {
  const response = await uploadFixture(client, "music", "audio/pcm.wav").expect(
    201,
  );
  return response.body;
}

export function listStoredContent(server: TestServer) {
  const directory = getFileDirectory(server.context);
  return existsSync(directory) ? readdirSync(directory) : [];
}
