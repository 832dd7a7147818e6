import { buildCompetition, buildEntry } from "@/test/support/entry-builder";
import { findEarlierAnswers } from "./earlier-answers";

function buildAnsweredEntry(id, answer, overrides = {}) {
  return buildEntry({
    id,
    section: { questions: [{ id: `question-${id}`, text: "Teacher" }] },
    answers: { [`question-${id}`]: answer },
    ...overrides,
  });
}

test("an answer that several entries gave is suggested once", () => {
  const entries = ["jazz", "tap"].map((id) => buildAnsweredEntry(id, "Ms Rua"));

  expect(findEarlierAnswers(entries, buildEntry(), "Teacher")).toEqual([
    "Ms Rua",
  ]);
});

test("the same performer's answer comes first", () => {
  const entries = [
    buildAnsweredEntry("jazz", "Mr Li", { performerIds: ["ana"] }),
    buildAnsweredEntry("tap", "Ms Rua"),
  ];

  expect(findEarlierAnswers(entries, buildEntry(), "Teacher")).toEqual([
    "Ms Rua",
    "Mr Li",
  ]);
});

test("an answer to another question is not suggested", () => {
  const entries = [buildAnsweredEntry("jazz", "Ms Rua")];

  expect(findEarlierAnswers(entries, buildEntry(), "Any props?")).toEqual([]);
});

test("an answer in another competition is not suggested", () => {
  const competition = buildCompetition("bay", "2027-04-17");
  const entries = [buildAnsweredEntry("jazz", "Ms Rua", { competition })];

  expect(findEarlierAnswers(entries, buildEntry(), "Teacher")).toEqual([]);
});
