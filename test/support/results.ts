import {
  createHostClient,
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createUser,
} from "./factories";

/** A paid entry with no result yet, and the host's means to write and release one. */
export async function arrangeJudgedEntry(
  server: { url: string },
  names: {
    performer?: string;
    section?: string;
    competition?: string;
    title?: string;
  } = {},
) {
  const host = createHostClient(server);
  const user = await createUser(server);
  const performer = await createPerformer(user, {
    name: names.performer ?? "Mia Tane",
  });
  const competition = await createPublishedCompetition(server, {
    name: names.competition ?? "Harbour Dance Festival",
  });
  const section = await createSection(server, competition.id, {
    name: names.section ?? "Lyrical Solo",
  });
  const entry = await createPaidEntry(user, section, {
    profileIds: [performer.id],
    title: names.title ?? "River Song",
  });
  return {
    user,
    resultUrl: `/(my-comps)/entries/${entry.id}/results`,
    placingsUrl: `/(browse)/competitions/${competition.id}/results`,
    editResult: (changes: object) =>
      host.patch(`/host/entries/${entry.id}/result`, changes),
    releaseSection: () =>
      host.post(`/host/sections/${section.id}/results/release`),
  };
}
