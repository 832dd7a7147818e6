import {
  buildBreakItem,
  createFestival,
  getInstantInMinutes,
} from "../support/festival";
import { expect, test } from "./support/fixtures";

const CURRENT_ITEM_INDEX = 1500;

function getStatus(index: number) {
  if (index < CURRENT_ITEM_INDEX) return "finished";
  return index === CURRENT_ITEM_INDEX ? "on_stage" : "scheduled";
}

/** 3,000 items with one start, so that they share a day at any hour. */
async function publishLongSchedule(server) {
  const { url, publishSchedule } = await createFestival(server);
  const currentStart = getInstantInMinutes(0);
  const items = await publishSchedule(
    Array.from({ length: 3000 }, (_, index) =>
      buildBreakItem(`Item ${index}`, currentStart, {
        status: getStatus(index),
      }),
    ),
  );
  return { url, items };
}

test("a long schedule opens on the current item, with at most 40 rows mounted", async ({
  page,
  server,
  openApp,
}) => {
  const { url } = await publishLongSchedule(server);

  await openApp(url);

  await expect(page.getByText("Item 1500")).toBeInViewport();
  expect(await page.getByTestId("schedule-row").count()).toBeLessThanOrEqual(
    40,
  );
});

test("Jump to now returns from a linked item to the current one", async ({
  page,
  server,
  openApp,
}) => {
  const { url, items } = await publishLongSchedule(server);
  await openApp(`${url}&itemId=${items[2500].id}`);
  await expect(page.getByText("Item 2500")).toBeInViewport();

  await page.getByRole("button", { name: "Jump to now" }).click();

  await expect(page.getByText("Item 1500")).toBeInViewport();
});
