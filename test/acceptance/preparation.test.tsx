import { screen } from "@testing-library/react-native";
import {
  createEmailAddress,
  getDateInDays,
  waitForEmailCode,
  waitForMailMatch,
} from "../support/factories";
import {
  arrangeSolo,
  WAIVER_TEXT,
  waitForWaiverLink,
} from "../support/preparation";
import { enterText, launchApp, pressControl, setUpServer } from "./support/app";
import { interceptRequests, setAirplaneMode } from "./support/network";
import { createNodeFileTransfer } from "./support/node-file-transfer";

const server = setUpServer();

const NEEDS_MUSIC = { section: { requiresMusic: true } };
const NEEDS_WAIVER = { competition: { waiverText: WAIVER_TEXT } };

async function openMyComps(overrides) {
  const { user } = await arrangeSolo(server, overrides);
  return launchApp(server, { user, url: "/my-comps" });
}

async function openEntry(overrides) {
  const { user, entry } = await arrangeSolo(server, overrides);
  const adapters = await launchApp(server, {
    user,
    url: `/(my-comps)/entries/${entry.id}`,
  });
  return { ...adapters, user, entry };
}

function findMyCompsTab(name) {
  return screen.findByRole("tab", { name });
}

/** Posts a fixture from outside the app, as one of the server's pages does. */
async function postFixture(url, fixture, fields) {
  const fileTransfer = createNodeFileTransfer();
  fileTransfer.chooseFixture(fixture);
  await fileTransfer.uploadFile({
    url,
    fields,
    file: await fileTransfer.pickFile(),
    onProgress() {},
  });
}

test("uploading the missing music takes the badge from 1 to 0", async () => {
  const { fileTransfer } = await openMyComps(NEEDS_MUSIC);
  await findMyCompsTab(/^My Comps, 1 /);
  fileTransfer.chooseFixture("audio/pcm.wav");

  await pressControl(/Add Mia’s music/);
  await pressControl("Choose from this phone");
  await pressControl("Done");

  expect(await findMyCompsTab("My Comps")).toBeOnTheScreen();
  expect(await screen.findByText("You’re all set")).toBeOnTheScreen();
});

test("a waiver signed through the guardian's link shows as Signed", async () => {
  await openEntry(NEEDS_WAIVER);
  const signerEmail = createEmailAddress();
  await pressControl(/^Waiver/);
  await pressControl("Send to a guardian");
  await enterText("Guardian’s email", signerEmail);
  await pressControl("Send waiver");
  const link = await waitForWaiverLink(server, signerEmail);
  const [, textHash] = /name="textHash" value="(\w+)"/.exec(
    await (await fetch(link)).text(),
  );
  await screen.findByText(/not signed yet/);

  await postFixture(`${link}/signature`, "documents/signature.png", {
    signedName: "Rewi Tane",
    textHash,
  });

  expect(await screen.findByText(/^Signed by Rewi Tane/)).toBeOnTheScreen();
});

test("a waiver can be signed in the app", async () => {
  await openMyComps(NEEDS_WAIVER);

  await pressControl(/Sign Mia’s waiver/);
  await pressControl("Sign now");
  await enterText("Your full name", "Hana Tane");
  await pressControl("Draw a signature");
  await pressControl("Agree and sign");

  expect(await screen.findByText("You’re all set")).toBeOnTheScreen();
});

test("an answer that is typed but not saved survives closing its sheet", async () => {
  await openEntry({
    section: {
      questions: [{ id: "props", text: "Any props?", required: true }],
    },
  });
  await pressControl(/^Host questions/);
  await enterText("Any props?", "One chair");
  await pressControl("Close");

  await pressControl(/Changes not saved yet/);
  await pressControl("Save");

  expect(await screen.findByText("1 of 1 answered")).toBeOnTheScreen();
});

test("once the competition has started, an open question is offered without the title", async () => {
  await openEntry({
    competition: { startDate: getDateInDays(-1), endDate: getDateInDays(2) },
    section: {
      questions: [{ id: "props", text: "Any props?", required: true }],
    },
  });

  await pressControl(/^Host questions/);

  await screen.findByLabelText("Any props?");
  expect(screen.queryByDisplayValue("River Song")).toBeNull();
});

test("a refused replacement gives the reason and keeps the stored track", async () => {
  const { fileTransfer } = await openEntry(NEEDS_MUSIC);
  fileTransfer.chooseFixture("audio/pcm.wav");
  await pressControl("Choose from this phone");
  await pressControl("Replace music");
  fileTransfer.chooseFixture("not-audio/text.mp3");

  await pressControl("Choose from this phone");

  expect(await screen.findByText(/not an audio file/)).toBeOnTheScreen();
  expect(screen.getByText("pcm.wav")).toBeOnTheScreen();
});

test("offline, the upload control is disabled with a message", async () => {
  await openEntry(NEEDS_MUSIC);
  await screen.findByRole("button", { name: "Choose from this phone" });

  setAirplaneMode(true);

  expect(
    await screen.findByText("You’re offline. Connect to upload."),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Choose from this phone" }),
  ).toBeDisabled();
});

test("an upload whose token expires can be finished after signing in again", async () => {
  const { fileTransfer, user } = await openEntry(NEEDS_MUSIC);
  fileTransfer.chooseFixture("audio/pcm.wav");
  const usedCode = await waitForEmailCode(server, user.email);
  const newCodePattern = new RegExp(`^(?!${usedCode})\\d{6}$`, "m");
  interceptRequests(async (request, sendRequest) => {
    const response = await sendRequest();
    if (request.url.endsWith("/files"))
      await user.client.delete("/auth/sessions/current");
    return response;
  });
  await pressControl("Choose from this phone");

  await enterText("Email", user.email);
  await pressControl("Email me a code");
  await enterText(
    "6-digit code",
    await waitForMailMatch(server, user.email, newCodePattern),
  );
  await pressControl("Retry upload");

  expect(
    await screen.findByRole("button", { name: "Play music" }),
  ).toBeOnTheScreen();
});

test("withdrawing states the consequence first", async () => {
  await openEntry();
  await pressControl("Withdraw entry");
  await screen.findByText(/The \$25\.00 you paid isn’t refunded automatically/);

  await pressControl("Yes, withdraw entry");

  expect(await screen.findAllByText("Withdrawn")).not.toHaveLength(0);
  expect(screen.getByText("You withdrew this entry.")).toBeOnTheScreen();
});
