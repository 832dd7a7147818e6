import { focusManager } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";
import * as CardSegment from "@/components/ui/CardSegment";
import { getRuntime } from "@/lib/runtime";
import { advanceClock } from "../support/factories";
import {
  buildBreakItem,
  buildPerformance,
  createFestival,
} from "../support/festival";
import { launchApp, setUpServer } from "./support/app";
import { interceptRequests } from "./support/network";

const server = setUpServer();

afterEach(() => jest.restoreAllMocks());

/** Launches as a guest on Morning tea at 10:00 and Lunch at 12:00. */
async function launchLiveSchedule() {
  const festival = await createFestival(server);
  const [tea, lunch] = await festival.publishSchedule([
    buildBreakItem("Morning tea", festival.getStart("10:00")),
    buildBreakItem("Lunch", festival.getStart("12:00")),
  ]);
  const adapters = await launchApp(server, { url: festival.url });
  await screen.findByText("● Live");
  const { socket } = getRuntime(adapters).liveConnection;
  const moveItem = (item, time) =>
    festival.editItem(item, { currentStart: festival.getStart(time) });

  /** Makes the host's changes, and returns their events, each as a function that delivers it to the app. */
  async function interceptEvents(...moves: [object, string][]) {
    const listeners = [...socket.listeners("schedule:update")];
    const events = [];
    socket
      .off("schedule:update")
      .on("schedule:update", (event) => events.push(event));
    for (const [item, time] of moves) await moveItem(item, time);
    await waitFor(() => expect(events).toHaveLength(moves.length));
    socket.off("schedule:update");
    for (const listener of listeners) socket.on("schedule:update", listener);
    return events.map(
      (event) => () => listeners.forEach((listener) => listener(event)),
    );
  }

  return { tea, lunch, moveItem, interceptEvents };
}

async function expectLiveTimes(teaTime: string, lunchTime: string) {
  await waitFor(() => {
    expect(
      screen.queryByLabelText(new RegExp(`^Morning tea, .*${teaTime}$`)),
    ).toBeOnTheScreen();
    expect(
      screen.queryByLabelText(new RegExp(`^Lunch, .*${lunchTime}$`)),
    ).toBeOnTheScreen();
    expect(screen.queryByText("● Live")).toBeOnTheScreen();
  });
}

function returnToForeground() {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

test("an event in sequence needs no request", async () => {
  const { tea, moveItem } = await launchLiveSchedule();
  interceptRequests(() =>
    Promise.reject(new TypeError("Network request failed")),
  );

  await moveItem(tea, "10:10");

  await expectLiveTimes("10:10", "12:00");
});

test("a dropped event is recovered at the next event", async () => {
  const { tea, lunch, moveItem, interceptEvents } = await launchLiveSchedule();
  await interceptEvents([tea, "10:10"]);

  await moveItem(lunch, "12:20");

  await expectLiveTimes("10:10", "12:20");
});

test("a dropped last event is recovered at the next heartbeat", async () => {
  const { tea, interceptEvents } = await launchLiveSchedule();
  await interceptEvents([tea, "10:10"]);

  await advanceClock(server, 0);

  await expectLiveTimes("10:10", "12:00");
});

test("a dropped event is recovered on a return to the foreground", async () => {
  const { tea, interceptEvents } = await launchLiveSchedule();
  await interceptEvents([tea, "10:10"]);

  returnToForeground();

  await expectLiveTimes("10:10", "12:00");
});

test("a duplicated event does not undo a later one", async () => {
  const { tea, interceptEvents } = await launchLiveSchedule();
  const [deliverFirst, deliverSecond] = await interceptEvents(
    [tea, "10:10"],
    [tea, "10:20"],
  );

  for (const deliver of [deliverFirst, deliverSecond, deliverFirst]) deliver();

  await expectLiveTimes("10:20", "12:00");
});

test("reordered events end at the latest revision", async () => {
  const { tea, lunch, interceptEvents } = await launchLiveSchedule();
  const deliveries = await interceptEvents(
    [tea, "10:10"],
    [lunch, "12:20"],
    [tea, "10:30"],
  );

  for (const deliver of deliveries.reverse()) deliver();

  await expectLiveTimes("10:30", "12:20");
});

test("a response that an event supersedes does not undo the event", async () => {
  const { tea, moveItem } = await launchLiveSchedule();
  let hasRaced = false;
  interceptRequests(async (request, sendRequest) => {
    const response = await sendRequest();
    if (hasRaced || !request.url.endsWith("/schedule")) return response;
    await moveItem(tea, "10:10");
    await screen.findByText("10:10");
    hasRaced = true;
    return response;
  });

  returnToForeground();

  await waitFor(() => expect(hasRaced).toBe(true));
  await expectLiveTimes("10:10", "12:00");
});

test("a server restart shows the copy's age, then the change made meanwhile", async () => {
  const { tea, moveItem } = await launchLiveSchedule();

  await server.killProcess();
  await screen.findByText(/^Reconnecting · Updated .*\d\d:\d\d$/);
  expect(screen.queryByText("● Live")).toBeNull();
  await server.restartProcess();
  await moveItem(tea, "10:10");

  await expectLiveTimes("10:10", "12:00");
});

describe("with 3,000 items in one day", () => {
  let festival;
  let items;

  beforeAll(async () => {
    festival = await createFestival(server);
    const firstStart = Date.parse(festival.getStart("06:00"));
    items = await festival.publishSchedule(
      Array.from({ length: 3000 }, (_, index) =>
        buildPerformance(
          festival.entry,
          new Date(firstStart + index * 20_000).toISOString(),
          { competitorNumber: String(index + 1) },
        ),
      ),
    );
  });

  async function launchLongSchedule() {
    // Each row renders exactly one CardSegment.
    const renderSegment = jest.spyOn(CardSegment, "default");
    await launchApp(server, { url: festival.url });
    await screen.findByText("● Live");
    await screen.findByText("2 · Mia T.");
    return renderSegment;
  }

  test("at most 40 rows are mounted", async () => {
    await launchLongSchedule();

    expect(screen.getAllByTestId("schedule-row").length).toBeLessThanOrEqual(
      40,
    );
  });

  test("an update that moves a row renders at most 3 rows", async () => {
    const renderSegment = await launchLongSchedule();
    renderSegment.mockClear();

    await festival.editItem(items[1], {
      currentStart: festival.getStart("06:02"),
    });

    await screen.findByLabelText(
      "2 · Mia T., River Song, was 06:00, now 06:02",
    );
    expect([1, 2, 3]).toContain(renderSegment.mock.calls.length);
  });
});
