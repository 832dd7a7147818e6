import {
  arrangeSolo,
  requestWaiverLink,
  WAIVER_TEXT,
} from "../support/preparation";
import { drawSignature } from "./support/drawing";
import { expect, findAccessibilityViolations, test } from "./support/fixtures";

async function openWaiverPage(page, server, overrides = {}) {
  const solo = await arrangeSolo(server, {
    competition: { waiverText: WAIVER_TEXT },
    ...overrides,
  });
  await page.goto(await requestWaiverLink(server, solo));
  return solo;
}

async function signWithTypedName(page) {
  await page.getByLabel("Your full name").fill("Rewi Tane");
  await page.getByRole("button", { name: "Use my typed name" }).click();
  await page.getByRole("button", { name: "Agree and sign" }).click();
}

for (const width of [320, 1280]) {
  test(`a guardian signs by drawing at width ${width}`, async ({
    page,
    server,
  }) => {
    await page.setViewportSize({ width, height: 800 });
    const { user, entry } = await openWaiverPage(page, server);

    await page.getByLabel("Your full name").fill("Rewi Tane");
    await drawSignature(page);
    await page.getByRole("button", { name: "Agree and sign" }).click();

    await expect(page.getByText("Signed. Thank you!")).toBeVisible();
    expect(
      (await user.client.get(`/entries/${entry.id}`)).waiver.signedName,
    ).toBe("Rewi Tane");
  });
}

test("a name without a signature is refused", async ({ page, server }) => {
  await openWaiverPage(page, server);

  await page.getByLabel("Your full name").fill("Rewi Tane");
  await page.getByRole("button", { name: "Agree and sign" }).click();

  await expect(page.getByRole("alert")).toHaveText(
    "Draw your signature in the box.",
  );
});

test("a used link says that the waiver is already signed", async ({
  page,
  server,
}) => {
  await openWaiverPage(page, server);
  await signWithTypedName(page);
  await page.getByText("Signed. Thank you!").waitFor();

  await page.reload();

  await expect(page.getByText("This waiver is already signed")).toBeVisible();
});

test("a link that is replaced while open says that it no longer works", async ({
  page,
  server,
  allowHttpError,
}) => {
  allowHttpError(404, /\/waivers\//);
  const solo = await openWaiverPage(page, server);
  await requestWaiverLink(server, solo);

  await signWithTypedName(page);

  await expect(page.getByText("This link no longer works")).toBeVisible();
});

test("markup in a name appears as text", async ({ page, server }) => {
  await openWaiverPage(page, server, { performer: { name: "<b>Mia</b>" } });

  await expect(page.getByRole("heading", { level: 1 })).toHaveText(
    "Waiver for <b>Mia</b>",
  );
});

test("the page has no accessibility violations", async ({ page, server }) => {
  await openWaiverPage(page, server);

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
