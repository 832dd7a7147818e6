import { describe, expect, test } from "vitest";
import { calculateAge, findRosterProblem } from "./roster.ts";

const AGE_REFERENCE_DATE = "2027-07-09";

function createRules(section: object) {
  return {
    section: {
      id: "section",
      name: "Jazz",
      minSize: 1,
      maxSize: 3,
      minAge: null,
      maxAge: null,
      groupAgeRule: "oldest" as const,
      ...section,
    },
    ageReferenceDate: AGE_REFERENCE_DATE,
    enteredPerformerIds: new Set<string>(),
  };
}

function createPerformers(...ages: number[]) {
  return ages.map((age) => ({
    id: `aged-${age}`,
    userId: "user",
    kind: "performer" as const,
    name: `Aged ${age}`,
    publicName: "",
    school: null,
    dateOfBirth: `${2027 - age}-01-01`,
    memberProfileIds: [],
  }));
}

test.each([
  ["2015-07-09", "2027-07-09", 12],
  ["2015-07-10", "2027-07-09", 11],
  ["2016-02-29", "2027-02-28", 10],
  ["2016-02-29", "2027-03-01", 11],
])(
  "someone born on %s is, on %s, aged %i",
  (dateOfBirth, date, expectedAge) => {
    expect(calculateAge(dateOfBirth, date)).toBe(expectedAge);
  },
);

describe("age limits", () => {
  test.each([
    [9, "performer_ineligible"],
    [10, undefined],
    [12, undefined],
    [13, "performer_ineligible"],
  ])(
    "ages 10 to 12 give a performer aged %i the problem %s",
    (age, expectedCode) => {
      const rules = createRules({ minAge: 10, maxAge: 12 });

      expect(findRosterProblem(rules, createPerformers(age))?.code).toBe(
        expectedCode,
      );
    },
  );

  test("a group takes the age of its oldest performer, who is named", () => {
    const problem = findRosterProblem(
      createRules({ maxAge: 12 }),
      createPerformers(8, 13),
    );

    expect(problem).toMatchObject({ age: 13, performerName: "Aged 13" });
  });

  test("an average is rounded down", () => {
    const rules = createRules({ maxAge: 12, groupAgeRule: "average" });

    expect(findRosterProblem(rules, createPerformers(11, 14))).toBeNull();
  });

  test("an average above the limit names no performer", () => {
    const rules = createRules({ maxAge: 12, groupAgeRule: "average" });

    const problem = findRosterProblem(rules, createPerformers(12, 14));

    expect(problem).toMatchObject({ age: 13, performerName: null });
  });
});

describe("a partial roster", () => {
  test.each([
    [{ minSize: 3 }, 10, undefined],
    [{ minAge: 10 }, 8, undefined],
    [{ maxAge: 12 }, 14, "performer_ineligible"],
    [{ maxAge: 12, groupAgeRule: "average" }, 14, undefined],
    [{ minAge: 10, maxSize: 1 }, 8, "performer_ineligible"],
  ])(
    "under %o with one performer aged %i has the problem %s",
    (section, age, expectedCode) => {
      const problem = findRosterProblem(
        createRules(section),
        createPerformers(age),
        {
          isPartial: true,
        },
      );

      expect(problem?.code).toBe(expectedCode);
    },
  );
});
