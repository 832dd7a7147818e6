import { canAdmitAge } from "./age-filter";

const SOLO = { minAge: 10, maxAge: 11, maxSize: 1, groupAgeRule: "oldest" };
const DUO = { ...SOLO, maxSize: 2 };

function listAdmittedAges(section) {
  return [9, 10, 11, 12].filter((age) => canAdmitAge(section, age));
}

test("a solo admits only the ages within its limits", () => {
  expect(listAdmittedAges(SOLO)).toEqual([10, 11]);
});

test("a duo that goes by its oldest member admits a younger one", () => {
  expect(listAdmittedAges(DUO)).toEqual([9, 10, 11]);
});

test("a duo that goes by average age admits any age", () => {
  expect(listAdmittedAges({ ...DUO, groupAgeRule: "average" })).toEqual([
    9, 10, 11, 12,
  ]);
});
