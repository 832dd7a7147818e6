import { createPaidEntry, createSection, postJson } from "./factories.ts";
import { arrangeFestival } from "./schedule.ts";
import { uploadFixture } from "./uploads.ts";

export const RESULT_INPUT = {
  placing: 1,
  judgeScores: [
    { judgeName: "A. Whitford", score: 92.5, feedbackText: "Lovely lines." },
    { judgeName: "L. Faleolo", score: 90 },
  ],
  feedbackText: "A moving performance.",
  awards: [{ name: "Most Promising Junior", special: true }],
};

/** Mia Tane's paid entry in section 14, which has no result yet. */
export async function arrangeJudging() {
  const festival = await arrangeFestival();
  const { server, host, user, competition, section, performer, entry } =
    festival;
  const resultsPath = `/host/competitions/${competition.id}/results`;

  async function uploadHostFile(purpose: string, fixture: string) {
    const upload = uploadFixture(host.client, purpose, fixture, "/host/files");
    return (await upload.expect(201)).body.id;
  }

  return {
    ...festival,
    resultsPath,
    reportPath: `/results/${entry.id}/report`,
    writeResult: (input: object = RESULT_INPUT, entryId = entry.id) =>
      host.client.put(`/host/entries/${entryId}/result`).send(input),
    writeResults: (items: object[], query = "") =>
      host.client.put(resultsPath + query).send({ items }),
    releaseSection: (sectionId = section.id) =>
      postJson(host.client, `/host/sections/${sectionId}/results/release`),
    releaseCompetition: () => postJson(host.client, `${resultsPath}/release`),
    uploadAudio: () => uploadHostFile("judge_audio", "audio/pcm.wav"),
    uploadReport: () => uploadHostFile("report", "documents/score.pdf"),
    async readOwnResult(entryId = entry.id) {
      return (await user.client.get(`/results/${entryId}`).expect(200)).body;
    },
    async readHostResults() {
      return (await host.client.get(resultsPath).expect(200)).body.items;
    },
    async readPlacings() {
      const path = `/competitions/${competition.id}/results`;
      return (await server.guest.get(path).expect(200)).body.items;
    },
    async enterSecondSection() {
      const jazz = await createSection(host, competition.id, {
        name: "Jazz Solo",
      });
      return createPaidEntry(user, jazz, { profileIds: [performer.id] });
    },
  };
}
