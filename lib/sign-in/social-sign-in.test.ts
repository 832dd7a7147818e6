import { getOfferedProviders } from "./social-sign-in";

test("offers the providers that both the build and the server have", () => {
  expect(
    getOfferedProviders(["google", "facebook"], ["apple", "google"]),
  ).toEqual(["google"]);
});

test("an iOS build offers nothing when the server lacks Apple", () => {
  expect(getOfferedProviders(["apple", "google"], ["google"])).toEqual([]);
});
