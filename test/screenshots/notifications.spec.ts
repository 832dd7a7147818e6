import { expect, test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";
import { createUser } from "../support/factories";
import { createTextCapture } from "./support/capture-text";
import { clickButton } from "./support/controls";

const captureText = createTextCapture("notifications");

test("notification settings and alert setup", async ({
  page,
  server,
  openApp,
}) => {
  await openApp("/notification-settings", await createUser(server));
  await expect(page.getByText("Alerts off")).toBeVisible();
  await captureState(page, "notifications/settings");
  await page.getByText(/always reach your inbox/).scrollIntoViewIfNeeded();
  await captureState(page, "notifications/channels");

  await page.getByRole("button", { name: /Alert Setup/ }).click();
  await page.getByRole("checkbox", { name: "Auckland" }).click();
  await captureState(page, "alerts/regions");
  await page.getByRole("radio", { name: "Country" }).click();
  await page.getByRole("radio", { name: "United States" }).click();
  await captureState(page, "alerts/country");
  await page.getByRole("radio", { name: "Regions" }).click();
  await page.getByLabel("Search regions").fill("new");
  await captureState(page, "alerts/region-search");
  await page.getByRole("radio", { name: "Distance" }).click();
  await captureState(page, "alerts/distance-unset");
  await page.getByRole("button", { name: "Use my location" }).click();
  await captureState(page, "alerts/distance");
  await page.getByRole("switch").click();
  await captureState(page, "alerts/off");
});

test("permission denied, then offline", async ({ page, server, openApp }) => {
  await page.addInitScript(() =>
    localStorage.setItem("notification-permission", "denied"),
  );
  await openApp("/notification-settings", await createUser(server));
  await captureText(page, "Notifications are off on this phone", "denied");

  await page.context().setOffline(true);
  await captureText(page, "You’re offline", "offline");
  await clickButton(page, /Alert Setup/);
  await page.getByText("Connect to save").waitFor();
  await captureState(page, "alerts/offline");
});

test("guest, loading and error", async ({ page, server, openApp }) => {
  await openApp("/notification-settings");
  await captureText(page, "Sign in to see this", "guest");

  const user = await createUser(server);
  const preferencesUrl = `${server.url}/notification-preferences`;
  await page.route(preferencesUrl, () => undefined);
  await openApp("/notification-settings", user);
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await captureState(page, "notifications/loading");

  await page.route(preferencesUrl, (route) => route.abort());
  await openApp("/notification-settings", user);
  await captureText(page, "That didn’t load", "error");
});
