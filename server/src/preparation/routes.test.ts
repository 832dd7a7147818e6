import { describe, expect, test } from "vitest";
import {
  createPaidEntry,
  createSection,
  createTestHost,
  createTestUser,
  postJson,
} from "../../test/support/factories.ts";
import {
  advanceClockTo,
  arrangePaidEntry,
} from "../../test/support/preparation.ts";
import {
  createMusicFile,
  listStoredContent,
  uploadFixture,
} from "../../test/support/uploads.ts";
import { MINUTES_PER_DAY } from "../common/time.ts";

const QUESTIONS = [
  { id: "props", text: "Any props?", required: true },
  { id: "start", text: "Start on or off stage?", required: true },
];

function patchEntry({ user, entry }, changes) {
  return user.client.patch(`/entries/${entry.id}`).send(changes);
}

function arrangeAnsweredEntry() {
  return arrangePaidEntry({
    section: { questions: QUESTIONS },
    entry: { title: "River Song", answers: { props: "A chair" } },
  });
}

async function arrangeEntryWithMusic(overrides) {
  const arrangement = await arrangePaidEntry(overrides);
  const file = await createMusicFile(arrangement.user.client);
  const response = await patchEntry(arrangement, { musicFileId: file.id });
  return { ...arrangement, file, entry: response.body };
}

describe("title and answers", () => {
  test("merges new answers into the stored ones", async () => {
    const arrangement = await arrangeAnsweredEntry();

    const response = await patchEntry(arrangement, {
      answers: { start: " On " },
    });

    expect(response.body.answers).toEqual({ props: "A chair", start: "On" });
  });

  test("blank text removes a title and an answer", async () => {
    const arrangement = await arrangeAnsweredEntry();

    const response = await patchEntry(arrangement, {
      title: " ",
      answers: { props: " " },
    });

    expect([response.body.title, response.body.answers]).toEqual([null, {}]);
  });

  test.each([
    [{ title: "Other" }, 409],
    [{ answers: { props: "None" } }, 409],
    [{ answers: { start: "On" } }, 200],
  ])("once the competition starts, %j gets %i", async (changes, status) => {
    const arrangement = await arrangeAnsweredEntry();
    await advanceClockTo(
      arrangement.server,
      arrangement.entry.competition.startsAt,
    );

    const response = await patchEntry(arrangement, changes);

    expect(response.status).toBe(status);
  });

  test("refuses a change to a withdrawn entry", async () => {
    const { user, entry } = await arrangePaidEntry();
    await postJson(user.client, `/entries/${entry.id}/withdrawal`);

    const response = await patchEntry({ user, entry }, { title: "Other" });

    expect(response.body.code).toBe("invalid_state");
  });

  test("hides the entry from another user", async () => {
    const { server, entry } = await arrangePaidEntry();

    const response = await patchEntry(
      { user: createTestUser(server), entry },
      { title: "Other" },
    );

    expect(response.status).toBe(404);
  });
});

describe("music", () => {
  test("accepts and flags music over the time limit", async () => {
    const { entry } = await arrangeEntryWithMusic({
      section: { timeLimitSeconds: 1 },
    });

    expect(entry.isMusicOverTimeLimit).toBe(true);
  });

  test("accepts and flags music after the due date", async () => {
    const { entry } = await arrangeEntryWithMusic({
      competition: { musicDueAt: "2027-05-09T00:00:00.000Z" },
    });

    expect(entry.isMusicLate).toBe(true);
  });

  test("one upload serves a second entry", async () => {
    const { host, user, competition, file } = await arrangeEntryWithMusic();
    const section = await createSection(host, competition.id);
    const entry = await createPaidEntry(user, section, {
      profileIds: [user.performer.id],
    });

    const response = await patchEntry(
      { user, entry },
      { musicFileId: file.id },
    );

    expect(response.body.music.name).toBe("pcm.wav");
  });

  test("refuses another user's file", async () => {
    const arrangement = await arrangePaidEntry();
    const otherUser = createTestUser(arrangement.server);
    const file = await createMusicFile(otherUser.client);

    const response = await patchEntry(arrangement, { musicFileId: file.id });

    expect(response.status).toBe(404);
  });

  test.each([
    ["musicFileId", true, 400],
    ["sheetMusicFileId", false, 400],
    ["sheetMusicFileId", true, 200],
  ])(
    "a PDF as %s with acceptsSheetMusic %s gets %i",
    async (field, acceptsSheetMusic, status) => {
      const arrangement = await arrangePaidEntry({
        section: { acceptsSheetMusic },
      });
      const upload = await uploadFixture(
        arrangement.user.client,
        "sheet_music",
        "documents/score.pdf",
      );

      const response = await patchEntry(arrangement, {
        [field]: upload.body.id,
      });

      expect(response.status).toBe(status);
    },
  );

  test("the competition's host can download it", async () => {
    const { host, file } = await arrangeEntryWithMusic();

    const response = await host.client.get(`/host/files/${file.id}`);

    expect(response.status).toBe(200);
  });

  test("another host cannot download it", async () => {
    const { server, file } = await arrangeEntryWithMusic();

    const response = await createTestHost(server).client.get(
      `/host/files/${file.id}`,
    );

    expect(response.status).toBe(404);
  });
});

describe("cleanup", () => {
  test("deletes an unattached upload after 30 days, and keeps an attached one", async () => {
    const { server, user, file } = await arrangeEntryWithMusic();
    await createMusicFile(user.client);

    await server.advanceClock(30 * MINUTES_PER_DAY);

    expect(listStoredContent(server)).toEqual([file.id]);
  });

  test("keeps a removed file for 30 days from its removal", async () => {
    const { server, user, entry, file } = await arrangeEntryWithMusic();
    await server.advanceClock(29 * MINUTES_PER_DAY);
    await patchEntry({ user, entry }, { musicFileId: null });

    await server.advanceClock(29 * MINUTES_PER_DAY);

    expect(listStoredContent(server)).toEqual([file.id]);
  });

  test("deletes a replaced file 30 days after its replacement", async () => {
    const { server, user, entry } = await arrangeEntryWithMusic();
    const replacement = await createMusicFile(user.client);
    await patchEntry({ user, entry }, { musicFileId: replacement.id });

    await server.advanceClock(30 * MINUTES_PER_DAY);

    expect(listStoredContent(server)).toEqual([replacement.id]);
  });
});
