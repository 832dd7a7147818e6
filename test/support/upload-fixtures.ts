import path from "node:path";

/** `relativePath` names a sample such as `audio/pcm.wav`. */
export function getUploadFixturePath(relativePath: string) {
  return path.resolve(
    __dirname,
    "../../server/test/fixtures/uploads",
    relativePath,
  );
}
