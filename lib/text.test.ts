import {
  createSearchMatcher,
  formatOrdinal,
  getFirstName,
  normaliseSearchText,
} from "./text";

test.each(["kowhai", "  THEATRE   Kōwhai ", "st johns"])(
  "the search %j matches despite case, accents, spaces and order",
  (query) => {
    expect(
      createSearchMatcher(query)(
        normaliseSearchText("St John’s Kōwhai Theatre"),
      ),
    ).toBe(true);
  },
);

test("a search needs every word", () => {
  expect(
    createSearchMatcher("kowhai hall")(normaliseSearchText("Kōwhai Theatre")),
  ).toBe(false);
});

test("ordinals use th for 11 to 13", () => {
  expect([1, 2, 3, 4, 11, 12, 13, 21, 112].map(formatOrdinal).join(" ")).toBe(
    "1st 2nd 3rd 4th 11th 12th 13th 21st 112th",
  );
});

test("a first name keeps the word after Te", () => {
  expect(["Te Aroha Ngata", "Tess Lee"].map(getFirstName)).toEqual([
    "Te Aroha",
    "Tess",
  ]);
});
