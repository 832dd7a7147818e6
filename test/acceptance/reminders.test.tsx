import { screen, waitFor, within } from "@testing-library/react-native";
import { runBackgroundSync } from "@/lib/notifications/background-sync";
import { getRuntime } from "@/lib/runtime";
import { formatClockTime } from "@/lib/time";
import {
  buildPerformance,
  createFestival,
  enterOtherFamily,
} from "../support/festival";
import { launchApp, pressControl, setUpServer } from "./support/app";

const server = setUpServer();

function waitForPendingTimes({ pushGateway }, expectedTimes) {
  return waitFor(async () => {
    const reminders = await pushGateway.listPendingReminders();
    expect(
      reminders.map(({ fireAt }) =>
        formatClockTime(fireAt, "Pacific/Auckland"),
      ),
    ).toEqual(expectedTimes);
  });
}

/** Mia is on at 14:00, and her reminder is pending. */
async function launchWithReminder(url) {
  const festival = await createFestival(server);
  const [item] = await festival.publishSchedule([
    buildPerformance(festival.entry, festival.getStart("14:00")),
  ]);
  const adapters = await launchApp(server, { user: festival.user, url });
  await waitForPendingTimes(adapters, ["13:50"]);
  return { festival, item, adapters };
}

test("with a lead of 10, a favourited competitor at 14:00 is announced at 13:50", async () => {
  const festival = await createFestival(server);
  const entry = await enterOtherFamily(server, festival.section, [
    "Aria Patel",
  ]);
  const adapters = await launchApp(server, {
    user: festival.user,
    url: festival.url,
  });
  await screen.findByText("Schedule not yet published");
  await festival.publishSchedule([
    buildPerformance(entry, festival.getStart("14:00")),
  ]);

  await pressControl(/Aria P\./, "checkbox");
  await waitForPendingTimes(adapters, ["13:50"]);
  adapters.pushGateway.deliverDueReminders(
    Date.parse(festival.getStart("13:50")),
  );

  expect(adapters.pushGateway.delivered.at(-1).title).toBe(
    "Aria P. is on at 14:00",
  );
});

test("a move from 14:00 to 14:25 leaves one reminder, at 14:15, while another tab is open", async () => {
  const { festival, item, adapters } = await launchWithReminder("/inbox");

  await festival.editItem(item, { currentStart: festival.getStart("14:25") });

  await waitForPendingTimes(adapters, ["14:15"]);
});

test("background sync moves the reminder while the app is closed", async () => {
  const { festival, item, adapters } = await launchWithReminder("/inbox");
  screen.unmount();
  await festival.editItem(item, { currentStart: festival.getStart("14:25") });

  await runBackgroundSync(getRuntime({ ...adapters }));

  await waitForPendingTimes(adapters, ["14:15"]);
});

test("choosing a lead of 20 moves the reminder", async () => {
  const { adapters } = await launchWithReminder("/notification-settings");

  await pressControl("20 min", "radio");

  await waitForPendingTimes(adapters, ["13:40"]);
});

test("turning off On stage push cancels the reminder", async () => {
  const { adapters } = await launchWithReminder("/notification-settings");

  await pressControl("On stage: Push", "checkbox");

  await waitForPendingTimes(adapters, []);
});

test("signing out cancels the reminder", async () => {
  const { adapters } = await launchWithReminder("/account");
  await pressControl("Sign out");
  await screen.findByText("Sign out of this phone?");

  await pressControl("Sign out");

  await waitForPendingTimes(adapters, []);
});

test("tapping the reminder opens its row", async () => {
  const { adapters } = await launchWithReminder("/inbox");
  const [reminder] = await adapters.pushGateway.listPendingReminders();

  adapters.pushGateway.tapNotification(reminder);

  expect(
    within(await screen.findByTestId("target-row")).getByText("River Song"),
  ).toBeOnTheScreen();
});
