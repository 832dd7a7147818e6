import { screen } from "@testing-library/react-native";
import { buildPerformance, createFestival } from "../support/festival";
import { arrangeJudgedEntry } from "../support/results";
import { launchApp, pressControl, setUpServer } from "./support/app";

const server = setUpServer();

test("an entry's row shows its time on stage", async () => {
  const { user, competition, entry, getStart, publishSchedule } =
    await createFestival(server);
  await publishSchedule([buildPerformance(entry, getStart("10:25"))]);

  await launchApp(server, {
    user,
    url: `/competitions/${competition.id}/entries`,
  });

  expect(await screen.findByText(/10:25/)).toBeOnTheScreen();
});

test("the link to the results appears when a section is released", async () => {
  const { user, editResult, releaseSection } = await arrangeJudgedEntry(server);
  await editResult({ placing: 1 });
  await launchApp(server, { user, url: "/my-comps" });
  await pressControl(/^Next competition/);
  await screen.findByText("River Song");

  await releaseSection();

  expect(await screen.findByText("Placings and awards")).toBeOnTheScreen();
});
