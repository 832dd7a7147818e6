import type { Page } from "@playwright/test";
import { captureState } from "../../browser/support/screenshots";

/** Captures the state `name` once `text` is on screen. */
export async function captureOnText(
  page: Page,
  text: string | RegExp,
  name: string,
) {
  await page.getByText(text).last().waitFor();
  await captureState(page, name);
}

/** Captures `<name>-loading` while requests to `url` hang, then `<name>-error` once they fail. */
export async function captureLoadingAndError(
  page: Page,
  url: string | RegExp,
  name: string,
  openScreen: () => Promise<void>,
) {
  let failRequests: () => void;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(url, (route) => failure.then(() => route.abort()));
  await openScreen();
  await page.getByRole("progressbar", { name: "Loading" }).last().waitFor();
  await captureState(page, `${name}-loading`);
  failRequests();
  await captureOnText(page, "That didn’t load", `${name}-error`);
  await page.unroute(url);
}
