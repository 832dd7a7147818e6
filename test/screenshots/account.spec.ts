import { expect, test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";
import { clickControl } from "../browser/support/wizard";
import {
  createPaidEntry,
  createPerformer,
  createPublishedCompetition,
  createSection,
  createUser,
} from "../support/factories";

const LONG_NAME = "Alexandra-Wilhelmina Featherstonehaugh-Cholmondeley";

async function createFamily(server: { url: string }) {
  const user = await createUser(server);
  await user.client.patch("/me", { displayName: "Hana Tane" });
  const school = "Bay Ballet";
  const mia = await createPerformer(user, {
    dateOfBirth: "2016-03-04",
    school,
  });
  const ana = await createPerformer(user, {
    name: "Ana Tane",
    dateOfBirth: "2013-11-20",
    school,
  });
  await user.client.post("/profiles", {
    kind: "group",
    name: "Tane Sisters",
    school,
    memberProfileIds: [mia.id, ana.id],
  });
  return { user, mia };
}

test("guest", async ({ page, openApp }) => {
  await openApp("/account");
  await expect(page.getByText("Browsing as a guest")).toBeVisible();
  await captureState(page, "account/guest");
});

test("empty", async ({ page, server, openApp }) => {
  await openApp("/account", await createUser(server));
  await expect(page.getByText("Who’s performing?")).toBeVisible();
  await captureState(page, "account/empty");

  await clickControl(page, /Add your name/);
  await captureState(page, "account/name");
});

test("loading and error", async ({ page, server, openApp }) => {
  const user = await createUser(server);
  await page.route(/\/(me|profiles)$/, () => undefined);
  await openApp("/account", user);
  await expect(page.getByText("Purchases")).toBeVisible();
  await captureState(page, "account/loading");

  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.route(/\/profiles$/, (route) => route.abort());
  await openApp("/account", user);
  await expect(page.getByText("That didn’t load")).toBeVisible();
  await captureState(page, "account/error");
});

test("family", async ({ page, context, server, openApp }) => {
  await openApp("/account", (await createFamily(server)).user);
  await expect(page.getByText("Tane Sisters")).toBeVisible();
  await captureState(page, "account/family");

  await page.getByText(/^Sidestage \d/).scrollIntoViewIfNeeded();
  await captureState(page, "account/settings");

  await clickControl(page, "Sign out");
  await captureState(page, "account/sign-out");

  await clickControl(page, "Cancel");
  await context.setOffline(true);
  await clickControl(page, /Tane Sisters/);
  await captureState(page, "account/group-offline");
});

test("profile form", async ({ page, server, openApp }) => {
  await openApp("/account", await createUser(server));
  await clickControl(page, "Add performer");
  await page.getByLabel("Date of birth").fill("31/2/2015");
  await clickControl(page, "Save performer");
  await captureState(page, "account/performer-invalid");

  await page.getByLabel("Full name").fill("Mia Tane");
  await page.getByLabel("Date of birth").fill("9/7/15");
  await expect(page.getByText("Born 9 July 2015")).toBeVisible();
  await captureState(page, "account/performer");

  await clickControl(page, "Back");
  await captureState(page, "account/discard");

  await clickControl(page, "Discard");
  await expect(page.getByText("Who’s performing?")).toBeVisible();
});

test("blocked deletion", async ({ page, server, openApp, allowHttpError }) => {
  allowHttpError(409, /profiles/);
  const { user, mia } = await createFamily(server);
  const section = await createSection(
    server,
    (await createPublishedCompetition(server)).id,
  );
  await createPaidEntry(user, section, { profileIds: [mia.id] });
  await openApp("/account", user);
  await clickControl(page, /Mia Tane/);
  await clickControl(page, "Delete performer");
  await captureState(page, "account/delete-performer");

  await clickControl(page, "Delete");
  await expect(page.getByText("can’t be deleted")).toBeVisible();
  await captureState(page, "account/delete-blocked");
});

test("studio with long names", async ({ page, server, openApp }) => {
  const user = await createUser(
    server,
    "alexandra.featherstonehaugh@northshoreacademy.example.com",
  );
  await user.client.patch("/me", { displayName: LONG_NAME });
  await createPerformer(user, {
    name: LONG_NAME,
    school: "North Shore Academy of Dance and Performing Arts",
  });
  for (const firstName of ["Isla", "Māia", "Noah", "Siân", "Tui", "Zoe"]) {
    for (const lastName of ["Brown", "Chen", "Faleolo", "Patel"])
      await createPerformer(user, { name: `${firstName} ${lastName}` });
  }
  await openApp("/account", user);
  await expect(page.getByText("See all 25")).toBeVisible();
  await captureState(page, "account/studio");

  await clickControl(page, "See all 25");
  await captureState(page, "account/all-profiles");

  await clickControl(page, "Back");
  await clickControl(page, "Add group");
  await page.getByRole("checkbox", { name: /Isla Chen/ }).click();
  await captureState(page, "account/group");
});

test("password", async ({ page, server, openApp, allowHttpError }) => {
  allowHttpError(400, /password$/);
  await openApp("/account", await createUser(server));
  await clickControl(page, /Set a password/);
  await page.getByLabel("New password", { exact: true }).fill("password1");
  await clickControl(page, "Save password");
  await expect(page.getByText("too easy to guess")).toBeVisible();
  await captureState(page, "account/set-password");

  await page
    .getByLabel("New password", { exact: true })
    .fill("second act finale");
  await clickControl(page, "Save password");
  await clickControl(page, /Change password/);
  await captureState(page, "account/change-password");
});

test("account deletion", async ({ page, server, openApp }) => {
  await openApp("/account", await createUser(server));
  await clickControl(page, "Delete account");
  await captureState(page, "account/delete");

  await clickControl(page, "Delete my account");
  await captureState(page, "account/delete-confirmation");
});

test("account deletion web page", async ({ page, server, allowHttpError }) => {
  allowHttpError(400, /account-deletions$/);
  await page.goto(`${server.url}/delete-account`);
  await captureState(page, "account/web-delete");

  await page.getByLabel("Your account’s email").fill("hana@example.com");
  await clickControl(page, "Email me a code");
  await page.getByLabel("6-digit code").fill("123");
  await clickControl(page, "Delete my account");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureState(page, "account/web-delete-code");
});
