import { drawSignature } from "../browser/support/drawing";
import { test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";
import {
  createEmailAddress,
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
import { createTextCapture } from "./support/capture-text";
import { chooseFile, clickButton, closeSheet } from "./support/controls";

const captureText = createTextCapture("preparation");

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
  await captureText(page, "Your season, in one place", "my-comps-guest");
  const user = await createUser(server);
  await createPerformer(user);
  await openApp("/my-comps", user);
  await captureText(page, "No entries yet", "my-comps-empty");
  await openApp("/my-comps", (await arrangeSolo(server)).user);
  await captureText(page, "You’re all set", "my-comps-done");
});

test("My Comps of a family", async ({ page, server, openApp }) => {
  const user = await arrangeFamily(server);
  await openApp("/my-comps", user);
  await captureText(page, "A place opened up", "my-comps");
  await clickButton(page, "Add Mia’s music");
  await captureText(page, "Choose from this phone", "music-sheet");
  await clickButton(page, "Upload from computer");
  await captureText(page, "Code expires in", "music-sheet-pairing");
  await closeSheet(page);
  for (const name of ["Tui Walker", "Siân Glyndŵr"])
    await createPerformer(user, { name });
  await page.getByText("Siân Glyndŵr").scrollIntoViewIfNeeded();
  await captureState(page, "preparation/season");
  await clickButton(page, "Whose season");
  await captureText(page, "Whose season?", "season-profiles");
  await closeSheet(page);
  await clickButton(page, "Next competition");
  await captureText(page, "Side by Side", "competition-entries");
  await clickButton(page, "Back");
  await page.context().setOffline(true);
  await page.getByText("Next competition").scrollIntoViewIfNeeded();
  await captureText(page, "You’re offline", "my-comps-offline");
});

test("Entry Detail and its music", async ({
  page,
  server,
  openApp,
  allowHttpError,
}) => {
  allowHttpError(400, /\/files$/);
  const { user, entry } = await arrangeSolo(server, EVERY_TASK);
  await openApp(`/(my-comps)/entries/${entry.id}`, user);
  await clickButton(page, "Upload from computer");
  await captureText(page, "Code expires in", "entry-pairing");
  await chooseFile(page, "Choose from this phone", "not-audio/text.mp3");
  await captureText(page, "not an audio file", "entry-refused");
  await page.route("**/files", () => {});
  await chooseFile(page, "Choose another file", "audio/pcm.wav");
  await captureText(page, "Cancel upload", "entry-uploading");
  await clickButton(page, "Cancel upload");
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await chooseFile(page, "Choose from this phone", "audio/Pōkarekare 🎵.mp3");
  await captureText(page, "Replace", "entry-music");
  await clickButton(page, "Sheet music");
  await chooseFile(page, "Choose from this phone", "documents/score.pdf");
  await captureText(page, "Done", "sheet-music");
  await clickButton(page, "Done");
  await clickButton(page, "Remove music");
  await page.context().setOffline(true);
  await captureText(page, "Connect to upload", "entry-offline");
});

test("music that is late and too long", async ({ page, server, openApp }) => {
  const { user } = await arrangeSolo(server, {
    competition: { musicDueAt: getInstantInDays(-1) },
    section: { requiresMusic: true, timeLimitSeconds: 1 },
  });
  await openApp("/my-comps", user);
  await clickButton(page, "Add Mia’s music");
  await chooseFile(page, "Choose from this phone", "audio/pcm.wav");
  await captureText(page, "over the time limit", "music-flagged");
});

test("Entry Detail's sheets", async ({ page, server, openApp }) => {
  const { user, entry } = await arrangeSolo(server, EVERY_TASK);
  await openApp(`/(my-comps)/entries/${entry.id}`, user);
  await clickButton(page, "Host questions");
  await captureText(page, "Any props?", "questions");
  await closeSheet(page);
  await clickButton(page, "Withdraw entry");
  await captureText(page, "give up this place", "withdrawal");
  await closeSheet(page);
  await captureState(page, "preparation/entry-details");
  await clickButton(page, /^Waiver/);
  await captureText(page, "Sign now", "waiver");
  await clickButton(page, "Send to a guardian");
  await captureText(page, "Send waiver", "waiver-guardian");
  await page.getByLabel("Guardian’s email").fill(createEmailAddress());
  await clickButton(page, "Send waiver");
  await clickButton(page, /not signed yet/);
  await captureText(page, "Resend or change address", "waiver-sent");
  await clickButton(page, "Sign now");
  await page.getByLabel("Your full name").fill("Hana Tane");
  await drawSignature(page);
  await captureState(page, "preparation/waiver-signature");
  await clickButton(page, "Agree and sign");
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await clickButton(page, /^Waiver/);
  await captureText(page, "One signature covers", "waiver-signed");
  await closeSheet(page);
  await clickButton(page, "Withdraw entry");
  await clickButton(page, "Yes, withdraw entry");
  await captureText(page, "Withdrawn", "entry-withdrawn");
});

test("the server's pages", async ({ page, server, allowHttpError }) => {
  allowHttpError(404, /\/waivers\/unknown$/);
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
  await captureText(page, "is uploaded", "page-upload");
  await page.goto(await requestWaiverLink(server, solo));
  await page.getByLabel("Your full name").fill("Rewi Tane");
  await drawSignature(page);
  await captureState(page, "preparation/page-waiver");
  await clickButton(page, "Agree and sign");
  await captureText(page, "Signed. Thank you!", "page-waiver-signed");
  await page.goto(`${server.url}/waivers/unknown`);
  await captureState(page, "preparation/page-waiver-invalid");
});
