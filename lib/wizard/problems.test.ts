import { ApiError } from "@/lib/api/errors";
import { attributeErrors, toDraftProblem } from "./problems";

async function getProblem(code, details = {}) {
  const request = Promise.reject(new ApiError(code, "Refused", details));
  const error = await attributeErrors(request, [
    "first",
    "second",
    "third",
  ]).catch((thrown) => thrown);
  return toDraftProblem(error, "Pacific/Auckland");
}

test("every entry that does not fit is offered the waitlist", async () => {
  expect(
    await getProblem("section_full", { entryIndex: 0, entryIndexes: [0, 2] }),
  ).toEqual({
    message:
      "2 of your entries are in sections that have just filled. Joining a waitlist is free.",
    remedy: "joinWaitlist",
    entryIds: ["first", "third"],
  });
});

test("an average age below the limit names the section and marks its entry", async () => {
  const details = {
    entryIndex: 1,
    sectionName: "Senior Group",
    performerName: null,
    age: 13,
    minAge: 15,
    maxAge: null,
    ageReferenceDate: "2027-07-09",
  };

  expect(await getProblem("performer_ineligible", details)).toEqual({
    message:
      "Senior Group: The average age is 13 on 9 July 2027, and this section is for 15 and over.",
    remedy: "changePerformers",
    entryIds: ["second"],
  });
});

test("an ended code gives its end in the venue's time", async () => {
  const details = {
    code: "EARLY",
    validTo: "2027-06-04T05:00:00.000Z",
    isUpcoming: false,
  };

  expect(await getProblem("code_expired", details)).toMatchObject({
    message: "EARLY ended on 4 June, 17:00.",
    remedy: "removeCode",
    code: "EARLY",
  });
});

test.each([
  ["late_code_required", "changeCodes"],
  ["server_unreachable", "retry"],
  ["entries_closed", null],
])("%s has the remedy %s", async (code, expectedRemedy) => {
  expect((await getProblem(code)).remedy).toBe(expectedRemedy);
});
