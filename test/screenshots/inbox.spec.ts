import { expect, test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";
import {
  advanceClock,
  createClient,
  createPublishedCompetition,
  createUser,
} from "../support/factories";
import { createEntrant } from "../support/messages";

const LONG_NAME =
  "The Greater Manawatū-Whanganui Performing Arts Competitions Society Winter Festival";

test("inbox", async ({ page, server, openApp }) => {
  const { user, sendHostMessage } = await createEntrant(server);
  const readMessage = await sendHostMessage(
    "Music is due on Friday",
    "Upload your tracks by 17:00.",
  );
  await user.client.patch(`/messages/${readMessage.id}`, { read: true });
  await advanceClock(server, 3 * 24 * 60);
  await user.client.put("/alert-area", {
    enabled: true,
    mode: "country",
    country: "NZ",
  });
  await createPublishedCompetition(server, {
    name: LONG_NAME,
    type: "music",
    region: "Manawatū-Whanganui",
  });
  await advanceClock(server, 0);
  await createClient(server).put("/dev/mail/refusal", { responseCode: 550 });
  await sendHostMessage("Dressing rooms");
  await createClient(server).put("/dev/mail/refusal", { responseCode: null });
  await sendHostMessage(
    "Parking at the theatre this weekend",
    "The theatre car park is closed for resurfacing. Please use Quay Street, a five-minute walk away.\n\nThere’s a map at https://harbour.example/parking.",
  );
  await openApp("/inbox", user);
  await expect(page.getByText("3 unread")).toBeVisible();
  await captureState(page, "inbox/loaded");

  await page.getByRole("button", { name: /Parking/ }).click();
  await captureState(page, "inbox/message");
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: /Not sent/ }).click();
  await captureState(page, "inbox/message-not-sent");
  await page.getByRole("button", { name: "Back" }).click();
  await page.context().setOffline(true);
  await expect(page.getByText(/You’re offline/).first()).toBeVisible();
  await captureState(page, "inbox/offline");
  await advanceClock(server, -3 * 24 * 60);
});

test("inbox without messages", async ({ page, server, openApp }) => {
  await openApp("/inbox");
  await expect(page.getByText("Never miss an update")).toBeVisible();
  await captureState(page, "inbox/guest");

  const user = await createUser(server);
  await openApp("/inbox", user);
  await expect(page.getByText("No messages")).toBeVisible();
  await captureState(page, "inbox/empty");

  await page.route(`${server.url}/messages*`, () => undefined);
  await openApp("/inbox", user);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureState(page, "inbox/loading");

  await page.route(`${server.url}/messages*`, (route) => route.abort());
  await openApp("/inbox", user);
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureState(page, "inbox/error");
});
