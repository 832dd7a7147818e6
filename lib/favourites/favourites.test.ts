import { addChange, applyChanges } from "./favourites";

const SECTION = { targetType: "section", targetId: "1", competitionId: "c" };
const BREAK = { targetType: "break", targetId: "1", competitionId: "c" };

test("a pending removal hides only the favourite of its own type", () => {
  expect(
    applyChanges(
      [SECTION, BREAK],
      [{ favourite: SECTION, isFavourite: false }],
    ),
  ).toEqual([BREAK]);
});

test("a pending addition that the server already has is listed once", () => {
  expect(
    applyChanges([SECTION], [{ favourite: SECTION, isFavourite: true }]),
  ).toEqual([SECTION]);
});

test("a second tap replaces the first tap's change", () => {
  const removal = { favourite: SECTION, isFavourite: false };

  expect(
    addChange([{ favourite: SECTION, isFavourite: true }], removal),
  ).toEqual([removal]);
});
