import { buildEntry } from "@/test/support/entry-builder";
import { findMissingMusicItems } from "./missing-music";

test("an item whose entry already has music is omitted", () => {
  const items = ["jazz", "tap"].map((entryId) => ({ kind: "music", entryId }));
  const entries = [
    buildEntry({ id: "jazz", music: { id: "file" } }),
    buildEntry({ id: "tap" }),
  ];

  expect(findMissingMusicItems(items, entries)).toEqual([
    { kind: "music", entryId: "tap" },
  ]);
});
