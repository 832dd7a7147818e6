import { generateKeyPairSync } from "node:crypto";
import { expect, test } from "vitest";
import { parseConfig } from "./config.ts";

const ENVIRONMENT = {
  DATA_DIRECTORY: "/var/lib/sidestage",
  PUBLIC_URL: "https://sidestage.example/",
  SMTP_URL: "smtps://mail.example",
  MAIL_FROM: "Sidestage <hello@sidestage.example>",
};

test("names every missing variable", () => {
  expect(() => parseConfig({ DATA_DIRECTORY: " " })).toThrow(
    `Invalid configuration:
  DATA_DIRECTORY: Required
  PUBLIC_URL: Required
  SMTP_URL: Required
  MAIL_FROM: Required`,
  );
});

test("names the missing half of a pair", () => {
  expect(() =>
    parseConfig({ ...ENVIRONMENT, FACEBOOK_APP_ID: "1234" }),
  ).toThrow("FACEBOOK_APP_SECRET: Required when FACEBOOK_APP_ID is set");
});

test("names a private key that does not parse", () => {
  expect(() =>
    parseConfig({ ...ENVIRONMENT, APPLE_PRIVATE_KEY: "AuthKey.p8" }),
  ).toThrow("APPLE_PRIVATE_KEY: Must be a private key in PEM format");
});

test("treats an empty variable as unset", () => {
  const config = parseConfig({
    ...ENVIRONMENT,
    PORT: "",
    GOOGLE_CLIENT_IDS: "",
  });

  expect(config).toMatchObject({ port: 4000, googleSignIn: null });
});

test("splits a list at commas", () => {
  const config = parseConfig({ ...ENVIRONMENT, GOOGLE_CLIENT_IDS: "web, ios" });

  expect(config.googleSignIn).toEqual({ clientIds: ["web", "ios"] });
});

test("reads a private key that is written on one line", () => {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const pem = privateKey.export({ type: "pkcs8", format: "pem" }).toString();

  const config = parseConfig({
    ...ENVIRONMENT,
    APPLE_TEAM_ID: "TEAM123456",
    IOS_BUNDLE_ID: "app.sidestage",
    APPLE_KEY_ID: "KEY1234567",
    APPLE_PRIVATE_KEY: pem.replaceAll("\n", "\\n"),
  });

  expect(config.appleSignIn?.privateKey.equals(privateKey)).toBe(true);
});
