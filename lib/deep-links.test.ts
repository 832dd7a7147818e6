import { addTabToLink } from "./deep-links";

test.each([
  ["sidestage://competitions/1", "/(browse)/competitions/1"],
  [
    "sidestage:///competitions/1/schedule?itemId=2",
    "/(browse)/competitions/1/schedule?itemId=2",
  ],
  ["sidestage://entries/1", "/(my-comps)/entries/1"],
  ["sidestage://messages/1", "/(inbox)/messages/1"],
])("%s opens %s", (path, expectedPath) => {
  expect(addTabToLink({ path })).toBe(expectedPath);
});

test.each([
  "sidestage:///",
  "sidestage://payment-return?orderId=1",
  "https://sidestage.example/c/1",
])("%s is unchanged", (path) => {
  expect(addTabToLink({ path })).toBe(path);
});
