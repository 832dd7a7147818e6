import { getSharedSchool } from "./profile-list";

test.each([
  [[], null],
  [["Bay Ballet", "Bay Ballet"], "Bay Ballet"],
  [["Bay Ballet", "City Jazz"], null],
  [["Bay Ballet", null], null],
])("the shared school of %j is %j", (schools, expectedSchool) => {
  expect(getSharedSchool(schools.map((school) => ({ school })))).toBe(
    expectedSchool,
  );
});
