import { screen, waitFor, within } from "@testing-library/react-native";
import { getRuntime } from "@/lib/runtime";
import { createScheduleQuery } from "@/lib/schedule/queries";
import { formatDate } from "@/lib/time";
import { setUpDeviceTimeZone } from "../support/device-time-zone";
import {
  createPaidEntry,
  createSection,
  getDateInDays,
} from "../support/factories";
import {
  buildBreakItem,
  buildPerformance,
  createFestival,
  enterOtherFamily,
  getInstantInMinutes,
} from "../support/festival";
import {
  launchApp,
  openTab,
  pressControl,
  restartApp,
  setUpServer,
} from "./support/app";
import { interceptRequests, setAirplaneMode } from "./support/network";

const server = setUpServer();
const setDeviceTimeZone = setUpDeviceTimeZone();

function getDayLabel(dayOffset: number) {
  return formatDate(getDateInDays(dayOffset), "EEE d MMM");
}

/** Mia performs at 10:00, and the awards are on the next day. */
async function arrangeSchedule() {
  const festival = await createFestival(server);
  const [item, awards] = await festival.publishSchedule([
    buildPerformance(festival.entry, festival.getStart("10:00"), {
      competitorNumber: "43",
    }),
    buildBreakItem("Awards", festival.getStart("16:00", 3)),
  ]);
  return { ...festival, item, awards };
}

test("a changed time shows beside the struck-through original without a reload", async () => {
  const { user, item, editItem, getStart } = await arrangeSchedule();
  await launchApp(server, { user, url: "/schedule" });
  await screen.findByText("● Live");

  await editItem(item, { currentStart: getStart("10:25") });

  const row = within(
    await screen.findByLabelText(
      "43 · Mia Tane, River Song, was 10:00, now 10:25, yours",
    ),
  );
  expect(row.getByText("10:00")).toHaveStyle({
    textDecorationLine: "line-through",
  });
  expect(row.getByText("10:25")).not.toHaveStyle({
    textDecorationLine: "line-through",
  });
  expect(screen.getByText("Mia is on at 10:25")).toBeOnTheScreen();
});

test("a device in London shows Auckland's times on Auckland's days", async () => {
  setDeviceTimeZone("Europe/London");
  const { url, publishSchedule, getStart } = await createFestival(server);
  await publishSchedule([buildBreakItem("Welcome", getStart("09:00"))]);

  await launchApp(server, { url });

  expect(
    await screen.findByLabelText("Welcome, Break, 09:00"),
  ).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: getDayLabel(2) })).toBeChecked();
  expect(screen.getByText(/Times in Auckland \(NZ/)).toBeOnTheScreen();
});

test("the schedule appears when the host publishes it", async () => {
  const { user, entry, publishSchedule, getStart } =
    await createFestival(server);
  await launchApp(server, { user, url: "/schedule" });
  await screen.findByText("Schedule not yet published");

  await publishSchedule([buildPerformance(entry, getStart("10:00"))]);

  expect(await screen.findByText("Mia is on at 10:00")).toBeOnTheScreen();
});

test("a delay of one stage leaves the other in place and flags the new overlap", async () => {
  const {
    user,
    competition,
    performer,
    entry,
    publishSchedule,
    shiftStage,
    getStart,
  } = await createFestival(server);
  const tapEntry = await createPaidEntry(
    user,
    await createSection(server, competition.id),
    { profileIds: [performer.id], title: "Tides" },
  );
  const [item] = await publishSchedule([
    buildPerformance(entry, getStart("10:00")),
    buildPerformance(tapEntry, getStart("10:21"), { stageName: "Studio" }),
  ]);
  await launchApp(server, { user, url: "/schedule" });
  await screen.findByText("● Live");

  await shiftStage(item, 20);

  expect(
    await screen.findByLabelText(
      "Mia Tane, Tides, 10:21, yours, Mia has two items that overlap",
    ),
  ).toBeOnTheScreen();
});

test("My Schedule Only keeps own entries and a favourited competitor", async () => {
  const { user, section, entry, publishSchedule, getStart } =
    await createFestival(server);
  await publishSchedule([
    buildPerformance(entry, getStart("10:00")),
    buildPerformance(
      await enterOtherFamily(server, section, ["Ruby Chen"]),
      getStart("10:03"),
    ),
    buildPerformance(
      await enterOtherFamily(server, section, ["Aria Patel"]),
      getStart("10:06"),
    ),
  ]);
  await launchApp(server, { user, url: "/schedule" });

  await pressControl("Favourite Ruby C.", "checkbox");
  await pressControl("My Schedule Only", "checkbox");

  await waitFor(() =>
    expect(screen.queryByText("Aria P.")).not.toBeOnTheScreen(),
  );
  expect(screen.getByText("Ruby C.")).toBeOnTheScreen();
  expect(screen.getByText("Mia Tane")).toBeOnTheScreen();
});

test("a link to an item opens its day and marks its row", async () => {
  const { user, url, awards } = await arrangeSchedule();

  await launchApp(server, { user, url: `${url}&itemId=${awards.id}` });

  expect(
    within(await screen.findByTestId("target-row")).getByText("Awards"),
  ).toBeOnTheScreen();
});

test("checking in from Up next reaches the server", async () => {
  const { user, entry, publishSchedule } = await createFestival(server);
  await publishSchedule([buildPerformance(entry, getInstantInMinutes(30))]);
  await launchApp(server, { user, url: "/schedule" });

  await pressControl("Check in");

  await screen.findByText("Checked in");
  expect(
    (await user.client.get(`/entries/${entry.id}`)).checkedInAt,
  ).not.toBeNull();
});

test("Entry Detail shows the number, time, stage and when check-in opens", async () => {
  const { user, entry } = await arrangeSchedule();

  await launchApp(server, { user, url: `/entries/${entry.id}` });

  expect(await screen.findByText(`${getDayLabel(2)}, 10:00`)).toBeOnTheScreen();
  expect(await screen.findByText("No. 43 · Main stage")).toBeOnTheScreen();
  expect(
    await screen.findByText(`Opens ${getDayLabel(2)}, 08:00`),
  ).toBeOnTheScreen();
});

test("an entry's row shows its time on stage", async () => {
  const { user, competition } = await arrangeSchedule();

  await launchApp(server, {
    user,
    url: `/competitions/${competition.id}/entries`,
  });

  expect(await screen.findByText(/10:00/)).toBeOnTheScreen();
});

test("the calendar file goes to the share sheet", async () => {
  const { user } = await arrangeSchedule();
  const { fileTransfer } = await launchApp(server, { user, url: "/schedule" });

  await pressControl("Download the schedule");
  await pressControl(/Add to calendar/);

  await waitFor(() =>
    expect(fileTransfer.sharedFiles).toMatchObject([
      { name: "Harbour Dance Festival.ics" },
    ]),
  );
});

describe("after one online launch that never opened the schedule", () => {
  async function launchOnce() {
    const { user, competition } = await arrangeSchedule();
    const adapters = await launchApp(server, { user, url: "/inbox" });
    const { queryClient, api } = getRuntime(adapters);
    await waitFor(() => {
      expect(
        queryClient.getQueryData(
          createScheduleQuery(api, competition.id).queryKey,
        ),
      ).toBeDefined();
      expect(queryClient.isFetching()).toBe(0);
    });
    return adapters;
  }

  test("every day opens after a restart with no network", async () => {
    const adapters = await launchOnce();
    setAirplaneMode(true);
    await restartApp(server, adapters);

    await openTab("Schedule");
    await screen.findByText("Mia is on at 10:00");
    await pressControl(getDayLabel(3), "radio");

    expect(await screen.findByText("Awards")).toBeOnTheScreen();
    expect(
      screen.getByText(/^You’re offline · Updated .*\d\d:\d\d$/),
    ).toBeOnTheScreen();
    expect(screen.queryByText("● Live")).toBeNull();
  });

  test.each([
    ["hangs", () => new Promise<Response>(() => undefined)],
    [
      "answers with a login page",
      async () =>
        new Response("<h1>Log in to Theatre Wi-Fi</h1>", {
          headers: { "Content-Type": "text/html" },
        }),
    ],
  ])(
    "cached rows show at once and stay when the Wi-Fi %s",
    async (_label, respond) => {
      const adapters = await launchOnce();
      interceptRequests(respond);

      await restartApp(server, adapters, "/schedule");

      expect(screen.getByText("43 · Mia Tane")).toBeOnTheScreen();
      await screen.findByText(/^Reconnecting · Updated/);
      expect(screen.getByText("43 · Mia Tane")).toBeOnTheScreen();
      expect(screen.queryByText("● Live")).toBeNull();
    },
  );
});
