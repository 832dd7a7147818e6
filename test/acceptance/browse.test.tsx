import { FlashList } from "@shopify/flash-list";
import { screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { redirectSystemPath } from "@/app/+native-intent";
import {
  createClient,
  createPublishedCompetition,
  createSection,
  createUser,
  getDateInDays,
} from "../support/factories";
import {
  createTestAdapters,
  enterText,
  launchApp,
  pressControl,
  restartApp,
  setUpServer,
} from "./support/app";
import { interceptRequests, setAirplaneMode } from "./support/network";

const HARBOUR_HEART = "Favourite Harbour Dance Festival";

const server = setUpServer();
let harbour;

beforeAll(async () => {
  harbour = await createPublishedCompetition(server);
  await createSection(server, harbour.id, { name: "Lyrical Solo" });
  await createSection(server, harbour.id, { name: "Tap Solo" });
  await createPublishedCompetition(server, {
    name: "Ōtautahi Piano Prize",
    type: "music",
    venueName: "Town Hall",
    region: "Canterbury",
    lat: -43.53,
    lng: 172.64,
    startDate: getDateInDays(20),
  });
  await createPublishedCompetition(server, {
    name: "Autumn Drama Awards",
    startDate: getDateInDays(-9),
    endDate: getDateInDays(-8),
  });
});

function findCard(name) {
  return screen.findByRole("button", { name: new RegExp(`^${name} ·`) });
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function listCardNames() {
  return screen.UNSAFE_getByType(FlashList).props.data.map(({ name }) => name);
}

async function listFavouriteIds(user) {
  return (await user.client.get("/favourites")).items.map(
    ({ targetId }) => targetId,
  );
}

test("in airplane mode, Browse shows the cached list under a banner, and Enter is disabled", async () => {
  const adapters = await launchApp(server);
  await findCard("Harbour Dance Festival");

  setAirplaneMode(true);
  await restartApp(server, adapters);

  expect(await findCard("Harbour Dance Festival")).toBeOnTheScreen();
  expect(
    await screen.findByText(/^You’re offline · Updated \d\d:\d\d$/),
  ).toBeOnTheScreen();
  await pressControl(/^Harbour Dance Festival ·/);
  expect(await screen.findByRole("button", { name: "Enter" })).toBeDisabled();
  expect(
    screen.getByText("You’re offline. Connect to enter."),
  ).toBeOnTheScreen();
});

test("Browse mounts at most 20 cards of 2,000", async () => {
  const [summary] = (await createClient(server).get("/competitions")).items;
  const items = Array.from({ length: 2000 }, (_, index) => ({
    ...summary,
    id: `competition-${index}`,
  }));
  interceptRequests(async (request, sendRequest) =>
    request.url.endsWith("/competitions")
      ? Response.json({ items })
      : sendRequest(),
  );

  await launchApp(server);

  await screen.findByText("2000 coming up");
  await waitFor(() =>
    expect(screen.queryAllByTestId("competition-card").length).toBeGreaterThan(
      10,
    ),
  );
  expect(screen.getAllByTestId("competition-card").length).toBeLessThanOrEqual(
    20,
  );
});

test("Clear filters undoes a search and a filter that match nothing", async () => {
  await launchApp(server);
  await findCard("Harbour Dance Festival");
  await enterText("Search competitions", "OTAUTAHI");
  await screen.findByText("1 coming up");
  await pressControl("Type: any");
  await pressControl(/Dance/, "radio");
  await screen.findByText("No competitions match");
  await screen.findByText("No matches");

  await pressControl("Clear filters");

  expect(await screen.findByText("2 coming up")).toBeOnTheScreen();
});

test("Nearest sorts by distance in the account's unit", async () => {
  const user = await createUser(server);
  await launchApp(server, {
    user: {
      ...user,
      ...(await user.client.patch("/me", { distanceUnit: "mi" })),
    },
  });
  await findCard("Harbour Dance Festival");

  await pressControl("Nearest", "radio");

  expect(await screen.findByText(/^Town Hall · 475\smi$/)).toBeOnTheScreen();
  expect(listCardNames()).toEqual([
    "Harbour Dance Festival",
    "Ōtautahi Piano Prize",
  ]);
});

test("Nearest falls back to the date with a toast when location is denied", async () => {
  const adapters = createTestAdapters(server);
  adapters.location.result = { status: "denied" };
  await launchApp(server, { adapters });

  await pressControl("Nearest", "radio");

  expect(await screen.findByText(/^Sorted by date/)).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Date" })).toBeChecked();
});

test("Finished lists past competitions", async () => {
  await launchApp(server);

  await pressControl("Finished", "checkbox");

  expect(await findCard("Autumn Drama Awards")).toBeOnTheScreen();
});

test("a heart set offline survives a restart, and is sent once online", async () => {
  const user = await createUser(server);
  const adapters = await launchApp(server, { user });
  await findCard("Harbour Dance Festival");
  setAirplaneMode(true);
  await pressControl(HARBOUR_HEART, "checkbox");
  await restartApp(server, adapters);
  await screen.findByRole("checkbox", { name: HARBOUR_HEART, checked: true });
  expect(await listFavouriteIds(user)).toEqual([]);

  setAirplaneMode(false);

  await waitFor(async () =>
    expect(await listFavouriteIds(user)).toEqual([harbour.id]),
  );
});

test("Share sends a link that opens the competition, with Back leading to Browse", async () => {
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "sharedAction" });
  const adapters = await launchApp(server, {
    url: `/competitions/${harbour.id}`,
  });
  await pressControl("Share");
  const { url, message } = share.mock.calls[0][0];

  await restartApp(
    server,
    adapters,
    new URL(url ?? message.split("\n")[1]).pathname,
  );

  expect(
    await screen.findByRole("heading", { name: "Harbour Dance Festival" }),
  ).toBeOnTheScreen();
  await pressControl("Back");
  expect(
    await screen.findByRole("heading", { name: "Browse" }),
  ).toBeOnTheScreen();
});

test("a sidestage:// link that launches the app opens the competition in Browse", async () => {
  const url = redirectSystemPath({
    path: `sidestage://competitions/${harbour.id}`,
  });

  await launchApp(server, { url });

  await screen.findByRole("heading", { name: "Harbour Dance Festival" });
  expect(screen.getByRole("tab", { name: "Browse" })).toBeSelected();
});

test("searching a competition's sections leaves the matches, with fee and availability", async () => {
  await launchApp(server, { url: `/c/${harbour.id}` });
  await pressControl("Sections 2", "radio");

  await enterText("Search sections", "tap");

  await waitFor(() =>
    expect(screen.queryByText("Lyrical Solo")).not.toBeOnTheScreen(),
  );
  expect(screen.getByRole("button", { name: /Tap Solo/ })).toHaveTextContent(
    /\$25\.00.*20 places left/,
  );
});
