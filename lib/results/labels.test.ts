import { createScoreFormatter, formatPlacing } from "./labels";

test.each([
  [{ placing: 1, placingLabel: null }, "1st place"],
  [{ placing: 2, placingLabel: null, isTied: true }, "2nd equal"],
  [{ placing: 3, placingLabel: "Honours" }, "3rd place · Honours"],
  [{ placing: null, placingLabel: "Highly Commended" }, "Highly Commended"],
  [{ placing: null, placingLabel: null }, ""],
])("%j reads as %j", (standing, expectedText) => {
  expect(formatPlacing(standing)).toBe(expectedText);
});

test("a whole score takes the decimals of another judge's score", () => {
  expect(createScoreFormatter([92.5, 90, null])(90)).toBe("90.0");
});

test("whole scores have no decimals", () => {
  expect(createScoreFormatter([88, 90])(90)).toBe("90");
});
