import path from "node:path";
import type { Page } from "@playwright/test";
import { drawSignature } from "../browser/support/drawing";
import {
  expect,
  findAccessibilityViolations,
  test,
} from "../browser/support/fixtures";
import {
  createClient,
  createHostClient,
  createPublishedCompetition,
  createUser,
  waitForEmailCode,
  waitForMailMatch,
} from "../support/factories";
import {
  arrangeSolo,
  requestWaiverLink,
  WAIVER_TEXT,
} from "../support/preparation";
import { getUploadFixturePath } from "../support/upload-fixtures";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots/web");
const VARIANTS = [
  { colorScheme: "dark", width: 320 },
  { colorScheme: "light", width: 1024 },
] as const;
const LONG_NAMES = {
  competition: {
    name: "The Greater Tāmaki Makaurau International Festival of Dance and Movement",
    waiverText: WAIVER_TEXT,
  },
  section: {
    name: "Restricted Lyrical or Contemporary Solo, 10 and under 12 years",
    acceptsSheetMusic: true,
  },
  performer: { name: "Anastasia-Wilhelmina Te Rangihīroa Featherstonehaugh" },
};

test.use({ hasDemoData: true });

test.beforeEach(({ allowHttpError }) =>
  allowHttpError(404, /\/(unknown|000000)$/),
);

async function capturePage(page: Page, name: string) {
  for (const { colorScheme, width } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 480 });
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${colorScheme}-${width}.png`),
      fullPage: true,
    });
    expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
  }
}

function pressButton(page: Page, name: string) {
  return page.getByRole("button", { name }).click();
}

test("shared competition", async ({ page, server }) => {
  const { items } = await createClient(server).get("/competitions");
  const running = items.find((item) => item.scheduleStatus === "published");
  await page.goto(running.shareUrl);
  await capturePage(page, "competition-running");

  const { id } = await createPublishedCompetition(
    server,
    LONG_NAMES.competition,
  );
  await page.goto(`${server.url}/c/${id}`);
  await capturePage(page, "competition-without-poster");

  await page.goto(`${server.url}/c/unknown`);
  await capturePage(page, "competition-not-found");
});

test("pairing", async ({ page, server }) => {
  const { user, entry } = await arrangeSolo(server, LONG_NAMES);
  const { code } = await user.client.post(`/entries/${entry.id}/pairing-codes`);
  await page.goto(`${server.url}/pair`);
  await page.getByLabel("6-character code").fill("000000");
  await page.getByRole("alert").waitFor();
  await capturePage(page, "pairing-wrong-code");

  await page.getByLabel("6-character code").fill(code);
  await page.getByText("Code expires in").waitFor();
  await page
    .getByLabel("Drop your music here")
    .setInputFiles(getUploadFixturePath("audio/pcm.wav"));
  await page.getByText("is uploaded").waitFor();
  await page.route("**/files", () => {});
  await page
    .getByLabel("Drop your sheet music here")
    .setInputFiles(getUploadFixturePath("documents/score.pdf"));
  await capturePage(page, "pairing-uploads");
});

test("waiver", async ({ page, server }) => {
  const solo = await arrangeSolo(server, LONG_NAMES);
  await page.goto(await requestWaiverLink(server, solo));
  await page.getByLabel("Your full name").fill("Rewi Tane");
  await pressButton(page, "Agree and sign");
  await capturePage(page, "waiver-without-signature");

  await page.setViewportSize({ width: 390, height: 1200 });
  await drawSignature(page);
  await pressButton(page, "Agree and sign");
  await page.getByText("Signed. Thank you!").waitFor();
  await capturePage(page, "waiver-signed");

  await page.goto(`${server.url}/waivers/unknown`);
  await capturePage(page, "waiver-invalid");
});

test("account deletion", async ({ page, server }) => {
  const { email } = await createUser(server);
  const signInCode = await waitForEmailCode(server, email);
  await page.goto(`${server.url}/delete-account`);
  await capturePage(page, "delete-account");

  await page.getByLabel("Your account’s email").fill(email);
  await pressButton(page, "Email me a code");
  await expect.poll(() => waitForEmailCode(server, email)).not.toBe(signInCode);
  await page
    .getByLabel("6-digit code")
    .fill(await waitForEmailCode(server, email));
  await capturePage(page, "delete-account-code");

  await pressButton(page, "Delete my account");
  await page.getByText("Your account has been deleted").waitFor();
  await capturePage(page, "delete-account-done");
});

test("unsubscribing", async ({ page, server }) => {
  const { user, competition } = await arrangeSolo(server);
  await createHostClient(server).post(
    `/host/competitions/${competition.id}/messages`,
    { title: "Parking", body: "Please use the north gate." },
  );
  await page.goto(
    await waitForMailMatch(server, user.email, /http\S+\/unsubscribe\/\S+/),
  );
  await capturePage(page, "unsubscribe");

  await pressButton(page, "Turn off these emails");
  await page.getByText("These emails are off").waitFor();
  await capturePage(page, "unsubscribe-done");

  await page.goto(`${server.url}/unsubscribe/unknown`);
  await capturePage(page, "unsubscribe-invalid");
});

test("unknown address", async ({ page, server }) => {
  await page.goto(`${server.url}/unknown`);
  await capturePage(page, "not-found");
});
