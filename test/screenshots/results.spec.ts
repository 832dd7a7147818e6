import { expect, test } from "../browser/support/fixtures";
import { captureState } from "../browser/support/screenshots";
import { createClient } from "../support/factories";
import { arrangeJudgedEntry } from "../support/results";
import { createTextCapture } from "./support/capture-text";

test.use({ hasDemoData: true });

const captureText = createTextCapture("results");
const RESULT_REQUEST_PATTERN = /\/results\/[\w-]+$/;

async function signInDemoFamily(server: { url: string }) {
  const { token, user } = await createClient(server).post("/auth/sessions", {
    method: "password",
    email: "hana@example.com",
    password: "opening-night",
  });
  return { ...user, token, client: createClient(server, token) };
}

test("the demo family's results", async ({ page, server, openApp }) => {
  const user = await signInDemoFamily(server);
  const { items } = await user.client.get("/results");
  const findResult = (title: string) =>
    items.find((item) => item.title === title);

  await openApp(
    `/(my-comps)/entries/${findResult("River Song").entryId}/results`,
    user,
  );
  await captureText(page, "1st place", "winner");
  await captureText(page, "See this section’s placings", "judges");
  await page.getByText("See this section’s placings").click();
  await captureText(page, "Show all sections", "section-placings");
  await page.getByText("Show all sections").click();
  await captureText(page, "Your results", "placings");
  await page.getByLabel("Name or section").fill("xylophone");
  await captureText(page, "No placings match", "placings-no-match");

  await openApp(
    `/(my-comps)/entries/${findResult("City Lights").entryId}/results`,
    user,
  );
  await captureText(page, "Highly Commended", "commended");
  await openApp(
    `/(my-comps)/entries/${findResult("Showstopper").entryId}/results`,
    user,
  );
  await captureText(page, "Well done", "unplaced");
  await openApp(
    `/(browse)/competitions/${findResult("Two Tides").competitionId}/results`,
  );
  await captureText(page, "Section 1", "placings-guest");
});

test("results in My Comps and Entry Detail", async ({
  page,
  server,
  openApp,
}) => {
  const user = await signInDemoFamily(server);
  const { items } = await user.client.get("/results");
  await openApp("/my-comps", user);
  await captureText(page, "Show more results", "season");
  await openApp(`/(my-comps)/entries/${items[0].entryId}`, user);
  await captureText(page, /1st place/, "entry-row");
});

test.describe("with motion", () => {
  test.use({ contextOptions: { reducedMotion: "no-preference" } });

  test("the first reveal", async ({ page, server, openApp }) => {
    const { user, resultUrl, editResult, releaseSection } =
      await arrangeJudgedEntry(server);
    await editResult({ placing: 2 });
    await openApp(resultUrl, user);
    await page.getByText("Results not yet released").waitFor();
    await releaseSection();
    await captureText(page, "2nd place", "first-reveal");
  });
});

test("before and after a release", async ({ page, server, openApp }) => {
  const { user, resultUrl, placingsUrl, releaseSection } =
    await arrangeJudgedEntry(server);
  await openApp(placingsUrl);
  await captureText(page, "Results not yet released", "placings-unreleased");
  await openApp(resultUrl, user);
  await captureText(page, "Results not yet released", "unreleased");
  await releaseSection();
  await captureText(page, "No result for this entry", "no-result");
});

test("long names, a correction and offline", async ({
  page,
  server,
  openApp,
}) => {
  const { user, resultUrl, placingsUrl, editResult, releaseSection } =
    await arrangeJudgedEntry(server, {
      performer: "Anahera-Marie Te Rangikāheke Featherstonehaugh",
      section:
        "Restricted Neo-Classical and Demi-Character Solo, 14 and under 16",
      competition:
        "The North Canterbury and Hurunui Districts Performing Arts Competitions",
      title: "Variations on a Theme Remembered from a Summer Long Ago",
    });
  await editResult({ placing: 3 });
  await releaseSection();
  await editResult({
    placing: 12,
    placingLabel: "Very Highly Commended with Distinction",
    awards: [
      {
        name: "The Dame Margaret Cholmondeley Memorial Trophy for Musicality",
        special: true,
      },
    ],
    feedbackText: "A thoughtful and mature performance.",
  });
  await openApp(placingsUrl, user);
  await captureText(page, "Your results", "placings-long-names");
  await openApp(resultUrl, user);
  await captureText(page, /12th place/, "long-names");
  await page.context().setOffline(true);
  await captureText(page, /Connect to get/, "offline");
});

test("guest, loading and error", async ({ page, server, openApp }) => {
  const { user, resultUrl } = await arrangeJudgedEntry(server);
  await openApp(resultUrl);
  await captureText(page, "Sign in to see this", "guest");

  await page.route(RESULT_REQUEST_PATTERN, () => {});
  await openApp(resultUrl, user);
  await expect(
    page.getByRole("progressbar", { name: "Loading" }),
  ).toBeVisible();
  await captureState(page, "results/loading");

  await page.route(RESULT_REQUEST_PATTERN, (route) => route.abort());
  await openApp(resultUrl, user);
  await captureText(page, "That didn’t load", "error");
});
