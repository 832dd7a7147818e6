import AxeBuilder from "@axe-core/playwright";
import { test as baseTest, expect, type Page } from "@playwright/test";
import {
  startServerProcess,
  type ServerProcess,
} from "../../support/server-process";
import { startAppHost } from "./app-host";

export { expect };

/** Chromium logs this for every refused or offline request, which many tests cause on purpose. */
const NETWORK_FAILURE_PATTERN =
  /Failed to load resource|WebSocket connection to/;

type OpenApp = (
  url?: string,
  user?: { id: string; token: string },
) => Promise<void>;

export const test = baseTest.extend<
  { openApp: OpenApp },
  { hasDemoData: boolean; server: ServerProcess; appUrl: string }
>({
  hasDemoData: [false, { option: true, scope: "worker" }],

  server: [
    async ({ hasDemoData }, provide) => {
      const server = await startServerProcess({ hasDemoData });
      await provide(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
    async ({}, provide) => {
      const appHost = await startAppHost();
      await provide(appHost.url);
      appHost.stop();
    },
    { scope: "worker" },
  ],

  /** Opens the app with empty storage, and fails the test if the console shows an error. */
  async openApp({ page, server, appUrl }, provide) {
    const consoleErrors: string[] = [];
    page.on("pageerror", (error) =>
      consoleErrors.push(error.stack ?? error.message),
    );
    page.on("console", (message) => {
      const isUnexpected =
        message.type() === "error" &&
        !NETWORK_FAILURE_PATTERN.test(message.text());
      if (isUnexpected) consoleErrors.push(message.text());
    });

    await provide(async (url = "/", user) => {
      const storedValues = {
        "server-url": server.url,
        ...(user && {
          "session-token": user.token,
          "user:owner-id": JSON.stringify(user.id),
        }),
      };
      // Any file of the app's origin gives access to its storage without starting the app.
      await page.goto(`${appUrl}/metadata.json`);
      await page.evaluate((values) => {
        localStorage.clear();
        Object.assign(localStorage, values);
      }, storedValues);
      await page.goto(appUrl + url);
    });

    expect(consoleErrors).toEqual([]);
  },
});

/** Returns axe's serious and critical findings, one line per element. */
export async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Screens under a sheet or in another tab stay in the DOM. Phones have no tab order to leak into.
    .disableRules("aria-hidden-focus")
    // The default mode opens a second page for each check, which only frames need.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
    );
}
