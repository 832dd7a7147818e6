import { readFileSync } from "node:fs";
import { arrangeSolo } from "../support/preparation";
import { getUploadFixturePath } from "../support/upload-fixtures";
import { expect, findAccessibilityViolations, test } from "./support/fixtures";

async function enterCode(page, server, code) {
  await page.goto(`${server.url}/pair`);
  await page.getByLabel("6-character code").fill(code);
}

async function openUploadCard(page, server, overrides = {}) {
  const { user, entry } = await arrangeSolo(server, overrides);
  const { code } = await user.client.post(`/entries/${entry.id}/pairing-codes`);
  await enterCode(page, server, code);
  await page.getByText("Code expires in").waitFor();
}

function chooseMusic(page, file) {
  return page.getByLabel("Drop your music here").setInputFiles(file);
}

test("music from the computer appears on the phone and plays", async ({
  page,
  browser,
  server,
  openApp,
}) => {
  const { user, entry } = await arrangeSolo(server, {
    section: { requiresMusic: true },
  });
  await openApp(`/(my-comps)/entries/${entry.id}`, user);
  await page.getByRole("button", { name: "Upload from computer" }).click();
  const spacedCode = await page
    .getByRole("img", { name: "Pairing code" })
    .innerText();
  const computer = await browser.newPage();
  await enterCode(
    computer,
    server,
    spacedCode.toLowerCase().replace(/\s+/g, " "),
  );
  await computer.getByText("Code expires in").waitFor();

  await chooseMusic(computer, getUploadFixturePath("audio/pcm.wav"));
  await page.getByRole("button", { name: "Play music" }).click();

  await expect(page.getByText("0:01 / 0:02")).toBeVisible();
  await computer.close();
});

test("a dropped file is uploaded", async ({ page, server }) => {
  await openUploadCard(page, server, { section: { acceptsSheetMusic: true } });
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], "Minuet.pdf"));
      return transfer;
    },
    [...readFileSync(getUploadFixturePath("documents/score.pdf"))],
  );

  await page
    .getByLabel("Drop your sheet music here")
    .dispatchEvent("drop", { dataTransfer });

  await expect(page.getByRole("status")).toContainText(
    "Minuet.pdf is uploaded",
  );
});

test("a refusal gives the reason", async ({ page, server, allowHttpError }) => {
  allowHttpError(400, /files$/);
  await openUploadCard(page, server);

  await chooseMusic(page, getUploadFixturePath("not-audio/text.mp3"));

  await expect(page.getByRole("status")).toContainText("not an audio file");
});

test("an upload shows its progress and can be cancelled", async ({
  page,
  server,
}) => {
  await openUploadCard(page, server);
  await page.route("**/files", () => {});
  await chooseMusic(page, getUploadFixturePath("audio/pcm.wav"));
  await page.getByRole("progressbar").waitFor();

  await page.getByRole("button", { name: "Cancel" }).click();

  await expect(page.getByRole("status")).toHaveText("Upload cancelled.");
});

test("a wrong code is refused", async ({ page, server, allowHttpError }) => {
  allowHttpError(404, /pairing\/000000$/);
  await enterCode(page, server, "000000");

  await expect(page.getByRole("alert")).toContainText("That code isn’t right");
});

test("markup in a title appears as text", async ({ page, server }) => {
  await openUploadCard(page, server, { title: "<i>River</i>" });

  await expect(page.getByRole("heading", { level: 1 })).toHaveText(
    "<i>River</i>",
  );
});

test("the page has no accessibility violations", async ({ page, server }) => {
  await openUploadCard(page, server);

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
