import { drawSignature } from "../browser/support/drawing";
import { test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";
import {
  createHostClient,
  createPaidEntry,
  createPerformer,
  createSection,
  createUser,
  getInstantInDays,
} from "../support/factories";
import {
  arrangeSolo,
  requestWaiverLink,
  WAIVER_TEXT,
} from "../support/preparation";
import { getUploadFixturePath } from "../support/upload-fixtures";

const EVERY_TASK = {
  competition: {
    waiverText: `${WAIVER_TEXT}\n\nI agree to the competition rules, and accept that the judges’ decisions are final.`,
    musicDueAt: getInstantInDays(23),
  },
  section: {
    name: "Lyrical Solo, 10 and under 12",
    sectionNumber: "14",
    requiresMusic: true,
    acceptsSheetMusic: true,
    timeLimitSeconds: 150,
    questions: [
      { id: "start", text: "Do you start on or off stage?", required: true },
      { id: "props", text: "Any props?", required: false },
    ],
  },
};

function clickButton(page, name) {
  return page.getByRole("button", { name }).first().click();
}

async function captureWhenVisible(page, text, name) {
  await page.getByText(text).last().waitFor();
  await captureState(page, `preparation/${name}`);
}

async function closeSheet(page) {
  await clickButton(page, "Close");
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

async function chooseFile(page, buttonName, fixture) {
  const chooser = page.waitForEvent("filechooser");
  await clickButton(page, buttonName);
  await (await chooser).setFiles(getUploadFixturePath(fixture));
}

/** Adds a sister, a duo, an invoice and a waitlist invitation to an account with one solo. */
async function arrangeFamily(server) {
  const {
    user,
    competition,
    performer: mia,
  } = await arrangeSolo(server, EVERY_TASK);
  const ana = await createPerformer(user, { name: "Ana Tane" });
  const duo = await createSection(server, competition.id, {
    name: "Jazz Duo, under 14",
    kind: "duo",
    minSize: 2,
    maxSize: 2,
    requiresMusic: true,
  });
  await createPaidEntry(user, duo, {
    profileIds: [mia.id, ana.id],
    title: "Side by Side",
  });
  const ballet = await createSection(server, competition.id, {
    name: "Classical Ballet Solo",
  });
  const order = await user.client.post("/orders", {
    competitionId: competition.id,
    entries: [{ sectionId: ballet.id, profileIds: [ana.id] }],
  });
  await user.client.post(`/orders/${order.id}/payments`, { method: "invoice" });
  const tap = await createSection(server, competition.id, {
    name: "Tap Solo",
    capacity: 1,
  });
  const otherUser = await createUser(server);
  await createPaidEntry(otherUser, tap, {
    profileIds: [(await createPerformer(otherUser)).id],
  });
  await user.client.post(`/sections/${tap.id}/waitlist`, {
    profileIds: [ana.id],
  });
  await createHostClient(server).patch(`/host/sections/${tap.id}`, {
    capacity: 2,
  });
  return user;
}

test("My Comps without tasks", async ({ page, server, openApp }) => {
  await openApp("/my-comps");
  await captureWhenVisible(page, "Your season, in one place", "my-comps-guest");
  const user = await createUser(server);
  await createPerformer(user);
  await openApp("/my-comps", user);
  await captureWhenVisible(page, "No entries yet", "my-comps-empty");
  await openApp("/my-comps", (await arrangeSolo(server)).user);
  await captureWhenVisible(page, "You’re all set", "my-comps-done");
});

test("My Comps of a family", async ({ page, server, openApp }) => {
  const user = await arrangeFamily(server);
  await openApp("/my-comps", user);
  await captureWhenVisible(page, "A place opened up", "my-comps");
  await clickButton(page, "Add Mia’s music");
  await captureWhenVisible(page, "Choose from this phone", "music-sheet");
  await closeSheet(page);
  for (const name of ["Tui Walker", "Siân Glyndŵr"])
    await createPerformer(user, { name });
  await page.getByText("Siân Glyndŵr").scrollIntoViewIfNeeded();
  await captureState(page, "preparation/season");
  await clickButton(page, "Whose season");
  await captureWhenVisible(page, "Whose season?", "season-profiles");
  await closeSheet(page);
  await clickButton(page, "Next competition");
  await captureWhenVisible(page, "Side by Side", "competition-entries");
});

test("Entry Detail and its music", async ({ page, server, openApp }) => {
  const { user, entry } = await arrangeSolo(server, EVERY_TASK);
  await openApp(`/(my-comps)/entries/${entry.id}`, user);
  await clickButton(page, "Upload from computer");
  await captureWhenVisible(page, "Code expires in", "entry-pairing");
  await chooseFile(page, "Choose from this phone", "not-audio/text.mp3");
  await captureWhenVisible(page, "not an audio file", "entry-refused");
  await page.route("**/files", () => {});
  await chooseFile(page, "Choose another file", "audio/pcm.wav");
  await captureWhenVisible(page, "Cancel upload", "entry-uploading");
  await clickButton(page, "Cancel upload");
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await chooseFile(page, "Choose from this phone", "audio/Pōkarekare 🎵.mp3");
  await captureWhenVisible(page, "Replace", "entry-music");
  await clickButton(page, "Remove music");
  await clickButton(page, "Use an earlier upload");
  await captureWhenVisible(page, "Pōkarekare", "entry-earlier-uploads");
  await page.context().setOffline(true);
  await captureWhenVisible(page, "Connect to upload", "entry-offline");
});

test("Entry Detail's sheets", async ({ page, server, openApp }) => {
  const { user, entry } = await arrangeSolo(server, EVERY_TASK);
  await openApp(`/(my-comps)/entries/${entry.id}`, user);
  await clickButton(page, "Host questions");
  await captureWhenVisible(page, "Any props?", "questions");
  await closeSheet(page);
  await clickButton(page, "Withdraw entry");
  await captureWhenVisible(page, "give up this place", "withdrawal");
  await closeSheet(page);
  await captureState(page, "preparation/entry-details");
  await clickButton(page, /^Waiver/);
  await captureWhenVisible(page, "Sign now", "waiver");
  await clickButton(page, "Send to a guardian");
  await captureWhenVisible(page, "Send waiver", "waiver-guardian");
  await clickButton(page, "Previous step");
  await clickButton(page, "Sign now");
  await page.getByLabel("Your full name").fill("Hana Tane");
  await drawSignature(page);
  await captureState(page, "preparation/waiver-signature");
  await clickButton(page, "Agree and sign");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await clickButton(page, /^Waiver/);
  await captureWhenVisible(page, "One signature covers", "waiver-signed");
});

test("the server's pages", async ({ page, server }) => {
  const solo = await arrangeSolo(server, EVERY_TASK);
  const { code } = await solo.user.client.post(
    `/entries/${solo.entry.id}/pairing-codes`,
  );
  await page.goto(`${server.url}/pair`);
  await captureState(page, "preparation/page-code");
  await page.getByLabel("6-character code").fill(code);
  await page.getByText("Code expires in").waitFor();
  await page
    .getByLabel("Drop your music here")
    .setInputFiles(getUploadFixturePath("audio/pcm.wav"));
  await captureWhenVisible(page, "is uploaded", "page-upload");
  await page.goto(await requestWaiverLink(server, solo));
  await page.getByLabel("Your full name").fill("Rewi Tane");
  await drawSignature(page);
  await captureState(page, "preparation/page-waiver");
  await clickButton(page, "Agree and sign");
  await captureWhenVisible(page, "Signed. Thank you!", "page-waiver-signed");
  await page.goto(`${server.url}/waivers/unknown`);
  await captureState(page, "preparation/page-waiver-invalid");
});
