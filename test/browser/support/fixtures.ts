import AxeBuilder from "@axe-core/playwright";
import { test as baseTest, expect, type Page } from "@playwright/test";
import {
  startServerProcess,
  type ServerProcess,
} from "../../support/server-process";
import { startAppHost } from "./app-host";

export { expect };

/** Chromium logs these after `context.setOffline` and `route.abort`. A CORS failure logs a second error. */
const PROVOKED_FAILURE_PATTERN = /net::ERR_(INTERNET_DISCONNECTED|FAILED)$/;

/** Declares a refusal that the test provokes, which Chromium logs as a console error. */
type AllowHttpError = (status: number, urlPattern: RegExp) => void;

type OpenApp = (
  url?: string,
  user?: { id: string; token: string },
) => Promise<void>;

export const test = baseTest.extend<
  { allowHttpError: AllowHttpError; openApp: OpenApp },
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

  /** Fails every test whose console shows an error that the test did not provoke. */
  allowHttpError: [
    async ({ context }, provide) => {
      const allowedErrors: { status: number; urlPattern: RegExp }[] = [];
      const consoleErrors: string[] = [];
      context.on("weberror", (event) =>
        consoleErrors.push(event.error().stack),
      );
      context.on("console", (message) => {
        const text = message.text();
        const { url } = message.location();
        const isProvoked =
          PROVOKED_FAILURE_PATTERN.test(text) ||
          allowedErrors.some(
            ({ status, urlPattern }) =>
              text.includes(`status of ${status}`) && urlPattern.test(url),
          );
        if (message.type() === "error" && !isProvoked)
          consoleErrors.push(`${text} at ${url}`);
      });

      await provide((status, urlPattern) => {
        allowedErrors.push({ status, urlPattern });
      });

      expect(consoleErrors).toEqual([]);
    },
    { auto: true },
  ],

  /** Opens the app with empty storage. */
  async openApp({ page, server, appUrl }, provide) {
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
