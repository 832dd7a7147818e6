import { buildEntry } from "@/test/support/entry-builder";
import { getReadiness } from "./readiness";

test("counts only the steps that the entry asks for", () => {
  const entry = buildEntry({
    section: {
      requiresMusic: true,
      questions: [{ id: "props", required: false }],
    },
    waiver: { state: "signed" },
  });

  expect(getReadiness(entry)).toEqual({ doneCount: 1, stepCount: 2 });
});

test("an unpaid entry is not ready", () => {
  expect(getReadiness(buildEntry({ status: "unpaid" }))).toEqual({
    doneCount: 0,
    stepCount: 1,
  });
});
