import { getNextStep, getPreviousStep, listSteps } from "./steps";

const STEPS = listSteps(true);

function buildProgress(step, overrides = {}) {
  return {
    step,
    returnsToSummary: false,
    firstEntryStep: "section",
    ...overrides,
  };
}

test("the extras step is skipped when the host offers none", () => {
  expect(getNextStep(buildProgress("details"), listSteps(false))).toBe("code");
});

test("a further entry is not asked for extras", () => {
  expect(
    getNextStep(buildProgress("details", { returnsToSummary: true }), STEPS),
  ).toBe("summary");
});

test("a further entry is not asked for a code", () => {
  expect(
    getNextStep(buildProgress("extras", { returnsToSummary: true }), STEPS),
  ).toBe("summary");
});

test("Back on the first step closes the wizard", () => {
  expect(getPreviousStep(buildProgress("section"), STEPS, false)).toBeNull();
});

test("Back from an entry opened on the summary returns to the summary", () => {
  const progress = buildProgress("details", {
    returnsToSummary: true,
    firstEntryStep: "details",
  });

  expect(getPreviousStep(progress, STEPS, true)).toBe("summary");
});

test("Back on the summary does not reopen an abandoned entry", () => {
  expect(
    getPreviousStep(
      buildProgress("summary", { returnsToSummary: true }),
      STEPS,
      false,
    ),
  ).toBeNull();
});
