import { createStorage } from "./storage";

// Under Jest, createMMKV returns the library's own in-memory instance and calls no native module.
jest.mock("react-native-nitro-modules", () => ({}));

test("a value is read back", () => {
  const storage = createStorage();

  storage.set("user:draft", "Māia");

  expect(storage.get("user:draft")).toBe("Māia");
});

test("a removed key is no longer listed", () => {
  const storage = createStorage();
  storage.set("first", "1");
  storage.set("second", "2");

  storage.remove("first");

  expect(storage.listKeys()).toEqual(["second"]);
});
